import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type Tint, tints } from '../../theme';
import { type Glyph, Icon } from './Icon';
import { PlainView } from './plain';

interface Props {
  icon: Glyph;
  tint?: Tint;
  size?: number;
  /** Casts its own colour beneath it, where it stands alone. */
  glow?: boolean;
}

const SHEEN = 'rgba(255, 255, 255, 0.26)';

/** A white icon on a coloured square. Decoration only. */
export function TintedIcon({
  icon,
  tint = 'pink',
  size = 32,
  glow,
}: Props): ReactElement {
  const color = tints[tint];
  const sheen = `inset 0 ${size * 0.6}px ${size * 0.6}px ${size * -0.3}px ${SHEEN}`;
  const look = {
    width: size,
    height: size,
    borderRadius: size * 0.3,
    backgroundColor: color,
    boxShadow: glow ? `${sheen}, 0 6px 16px ${color}55` : sheen,
  };
  return (
    <PlainView style={[styles.tile, look]}>
      <Icon of={icon} size={Math.round(6 + size * 0.38)} color="white" />
    </PlainView>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
