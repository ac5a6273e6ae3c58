import type { ComponentProps, ReactElement } from 'react';
import { KeyboardAwareScrollView } from '../../services/device/keyboard';
import { columns } from './Column';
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
        contentContainerStyle={columns.padded}
      >
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}
