import { kindOf } from '@kith/protocol';
import type { ReactElement } from 'react';
import {
  isStored,
  type ThreadMessage,
} from '../../redux/features/conversation/rows';
import { Ballot } from '../polls/Ballot';
import { WishMessageCard } from '../wishes/WishMessageCard';

export const CARD_WIDTHS = { plain: undefined, wish: 240, poll: 280 };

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
      return (
        <Ballot
          messageId={isStored(item) ? item.id : null}
          poll={content.poll}
          onLongPress={onLongPress}
        />
      );
    case 'plain':
      return null;
  }
}
