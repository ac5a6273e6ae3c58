import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { space } from '../../theme';

/** Below a list of choices: the button that goes on, and why it failed. */
export function Footer({ children }: PropsWithChildren): ReactElement {
  return <View style={useStyles().footer}>{children}</View>;
}

const useStyles = makeStyles(colors => ({
  footer: {
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
}));
