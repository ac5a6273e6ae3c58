import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from '../../services/device/keyboard';
import { space } from '../../theme';
import { Screen } from './Screen';

/** A screen of fields that scrolls clear of the keyboard. */
export function FormScreen({
  children,
  ...screen
}: ComponentProps<typeof Screen>): ReactElement {
  return (
    <Screen {...screen}>
      <KeyboardAwareScrollView
        bottomOffset={64}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.form}
      >
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: {
    gap: space.lg,
    padding: space.xxl,
    width: '100%',
    maxWidth: 520,
    alignSelf: 'center',
  },
});
