import type { Message } from '@kith/protocol';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useThreadScope } from '../../hooks/conversation/useThreadScope';
import { QUICK_EMOJI } from '../../utils/conversation/emoji';
import { reactionOf } from '../../utils/conversation/reactions';
import { IconButton } from '../ui/IconButton';
import { EmojiChoices, EmojiGridSheet, type EmojiPicking } from './EmojiGrid';

export interface ReactingProps {
  message: Message;
  /** Null takes the reaction back. */
  onReact(emoji: string | null): void;
  onClose(): void;
}

type Choosing = Omit<ReactingProps, 'onClose'>;

/** Choosing one's present reaction again takes it back. */
function useReacting({ message, onReact }: Choosing): EmojiPicking {
  const { t } = useTranslation();
  const chosen = reactionOf(message.reactions, useThreadScope().myId);
  return {
    chosen,
    labelOf: emoji =>
      emoji === chosen
        ? `${t('conversation.reactions.takeBack')} ${emoji}`
        : t('conversation.reactions.with', { emoji }),
    onPick: emoji => onReact(emoji === chosen ? null : emoji),
  };
}

export function EmojiPill({
  onMore,
  ...choosing
}: Choosing & { onMore(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.pill}>
      <EmojiChoices {...useReacting(choosing)} emoji={QUICK_EMOJI} />
      <IconButton
        icon={Plus}
        disc="wash"
        discSize={34}
        label={t('conversation.reactions.more')}
        onPress={onMore}
      />
    </View>
  );
}

export function EmojiSheet({
  onClose,
  ...choosing
}: ReactingProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmojiGridSheet
      {...useReacting(choosing)}
      title={t('conversation.reactions.more')}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  pill: { flexDirection: 'row', justifyContent: 'space-evenly' },
});
