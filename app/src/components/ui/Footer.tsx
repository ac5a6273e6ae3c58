import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { useTabBarInset } from './tabBarInset';

/** Below a list of choices: the button that goes on, and why it failed. */
export function Footer({ children }: PropsWithChildren): ReactElement {
  const marginBottom = useTabBarInset();
  return <View style={[styles.footer, { marginBottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    width: '100%',
    maxWidth: 680,
    alignSelf: 'center',
  },
});
