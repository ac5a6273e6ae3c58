import type { ReactElement } from 'react';
import type { Glyph } from '../ui/Icon';
import { IconDisc } from '../ui/IconButton';
import { Row, type RowProps } from '../ui/Row';

/** An action that stands in a list of people, with a disc where they have an avatar. */
export function DiscRow({
  icon,
  size = 48,
  ...row
}: RowProps & { icon: Glyph; size?: number }): ReactElement {
  return (
    <Row
      {...row}
      leading={
        <IconDisc icon={icon} disc="blush" color="pink" discSize={size} />
      }
    />
  );
}
