import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { GUTTER, radius, space } from '../../theme';
import { Surface, useSurface } from './Surface';

/** Page-coloured on the canvas, and canvas-coloured on a page. */
export function Card({ style, children, ...rest }: ViewProps): ReactElement {
  const { inset } = useSurface();
  const backgroundColor = useTheme().colors[inset];
  return (
    <View {...rest} style={[styles.card, { backgroundColor }, style]}>
      <Surface of={inset}>{children}</Surface>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: GUTTER, borderRadius: radius.card },
});
