import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWide } from '../../hooks/useWide';
import { KeyboardAwareScrollView } from '../../services/device/keyboard';
import { space } from '../../theme';
import { columns } from './Column';
import { Screen } from './Screen';

/** A screen of fields that scrolls clear of the keyboard. */
export function FormScreen({
  children,
  foot,
  ...screen
}: ComponentProps<typeof Screen> & {
  /** Other ways on, under the thumb. The keyboard may cover them. */
  foot?: ReactNode;
}): ReactElement {
  const low = !useWide() && Boolean(foot);
  return (
    <Screen {...screen}>
      <KeyboardAwareScrollView
        bottomOffset={64}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[columns.padded, low && styles.tall]}
      >
        {children}
        {foot ? <View style={styles.foot}>{foot}</View> : null}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tall: { flexGrow: 1 },
  foot: { marginTop: 'auto', gap: space.sm },
});
