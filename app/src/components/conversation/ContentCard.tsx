import { kindOf } from '@kith/protocol';
import type { ReactElement } from 'react';
import type { ThreadMessage } from '../../redux/features/conversation/rows';
import { WishMessageCard } from '../wishes/WishMessageCard';

/** How each kind of content is drawn, apart from its words and files. */
export function ContentCard({
  item,
  onLongPress,
}: {
  item: ThreadMessage;
  onLongPress?: () => void;
}): ReactElement | null {
  const content = kindOf(item);
  switch (content.kind) {
    case 'wish':
      return (
        <WishMessageCard wishId={content.wishId} onLongPress={onLongPress} />
      );
    case 'poll':
    case 'plain':
      return null;
  }
}
