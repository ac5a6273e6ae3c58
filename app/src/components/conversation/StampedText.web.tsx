import type { CSSProperties } from 'react';
import { RowText, Text } from '../ui/Text';
import type * as Phone from './StampedText';

const CORNER: CSSProperties = {
  float: 'right',
  display: 'flex',
  margin: '0.55em -2px -2px 8px',
};

/** A float takes the end of the last line if there is room, and else a line of its own. */
export const StampedText: typeof Phone.StampedText = function StampedText({
  nested,
  stamp,
  stampDigits: _stampDigits,
  children,
  ...look
}) {
  const Words = nested ? Text : RowText;
  return (
    <Words {...look}>
      <span>{children}</span>
      <div style={CORNER}>{stamp}</div>
    </Words>
  );
};
