import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { useTheme } from '../../context/ThemeContext';
import type { ColorName } from '../../theme';

export type Glyph = LucideIcon;

interface Props {
  of: Glyph;
  size?: number;
  color?: ColorName;
  bold?: boolean;
  filled?: boolean;
}

/** Decoration only: whatever holds it carries the label. */
export const Icon = memo(function Icon({
  of: Shape,
  size = 22,
  color = 'ink',
  bold,
  filled,
}: Props) {
  const shade = useTheme().colors[color];
  return (
    <Shape
      aria-hidden
      size={size}
      color={shade}
      fill={filled ? shade : 'none'}
      strokeWidth={bold ? 3 : 2}
      style={FIXED}
    />
  );
});

const FIXED = { flexShrink: 0 };
