import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { type ColorName, radius } from '../../theme';
import { PlainView } from '../ui/plain';

interface Props extends PropsWithChildren {
  size: number;
  /** From 0 to 1. */
  fraction: number;
  color: ColorName;
}

/**
 * A ring that fills clockwise around its children. Each half is a window that
 * a half ring turns into, which spares the first load a drawing library.
 */
export function ProgressRing({
  size,
  fraction,
  color,
  children,
}: Props): ReactElement {
  const shade = useTheme().colors[color];
  const box = { width: size, height: size };
  const half = size / 2;
  const arc = { borderTopColor: shade, borderLeftColor: shade };
  const degrees = fraction * 360;
  const halves = [
    { left: half, turn: Math.min(degrees, 180) },
    { left: 0, turn: Math.max(degrees, 180) },
  ];
  return (
    <PlainView style={[styles.frame, box]}>
      <PlainView
        style={[styles.ring, styles.track, box, { borderColor: shade }]}
      />
      {halves.map(
        ({ left, turn }) =>
          turn > (left ? 0 : 180) && (
            <PlainView
              key={left}
              style={[styles.window, { left, width: half }]}
            >
              <PlainView
                style={[
                  styles.ring,
                  box,
                  arc,
                  { left: -left, transform: [{ rotate: `${turn - 45}deg` }] },
                ]}
              />
            </PlainView>
          ),
      )}
      {children}
    </PlainView>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'relative',
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    position: 'absolute',
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.round,
  },
  track: { opacity: 0.35 },
  window: { position: 'absolute', top: 0, bottom: 0, overflow: 'hidden' },
});
