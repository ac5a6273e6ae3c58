import type { ReactElement } from 'react';
import { StyleSheet, Text as Base, type TextProps } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { type ColorName, typeScale } from '../../theme';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  color?: ColorName;
  center?: boolean;
}

export function Text({
  variant = 'body',
  color = 'ink',
  center,
  style,
  ...rest
}: Props): ReactElement {
  const colors = useColorStyles();
  return (
    <Base
      {...rest}
      style={[styles[variant], colors[color], center && styles.center, style]}
    />
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  center: { textAlign: 'center' },
});

const useColorStyles = makeStyles(
  colors =>
    Object.fromEntries(
      Object.entries(colors).map(([name, color]) => [name, { color }]),
    ) as Record<ColorName, { color: string }>,
);
