import { kindOf, ownTextOf } from '@kith/protocol';
import {
  attachmentsOf,
  type Row,
} from '../../redux/features/conversation/rows';
import { isVisual } from '../../utils/media/picks';

const LINE = 22;

/** About how tall a row will be, and rather too little: a screen left bare is laid out twice. */
export function guessHeight(row: Row, width: number): number {
  if (!('item' in row)) return 30;
  const { item } = row;
  const lineLength = Math.min(width, 680) / 10;
  const lines = Math.ceil((ownTextOf(item)?.length ?? 0) / lineLength);
  const attachments = attachmentsOf(item);
  const hasCard = attachments.some(isVisual) || kindOf(item).kind !== 'plain';
  return (
    (row.startsRun ? 22 : 16) +
    lines * LINE +
    (item.quotedMessageId ? 50 : 0) +
    (hasCard ? 190 : attachments.length * 44)
  );
}
