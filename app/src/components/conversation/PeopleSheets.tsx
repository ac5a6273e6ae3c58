// Who reacted to a message, and who has read it.
import type { Tick } from '@kith/protocol';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShownName } from '../../hooks/circle/useShownName';
import { useThreadScope } from '../../hooks/conversation/useThreadScope';
import { usePerson } from '../../hooks/usePerson';
import { receiptsApi } from '../../redux/features/conversation/receiptsApi';
import { space } from '../../theme';
import { countReactions } from '../../utils/conversation/reactions';
import { StatusMark } from '../chats/StatusMark';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Loaded } from '../ui/Loaded';
import { Row, type RowProps } from '../ui/Row';
import { SectionTitle } from '../ui/SectionTitle';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import type { ReactingProps } from './EmojiPickers';

export function RecipientRow({
  userId,
  ...row
}: Pick<RowProps, 'trailing' | 'actions'> & { userId: string }): ReactElement {
  const { t } = useTranslation();
  const { myId, request } = useThreadScope();
  const name = useShownName(userId);
  const url = usePerson(userId)?.avatarUrl;
  return (
    <Row
      {...row}
      title={userId === myId ? t('common.you') : name}
      leading={
        <Avatar id={userId} name={name} url={request ? null : url} size={40} />
      }
    />
  );
}

export function ReactorsSheet({
  message: { reactions },
  onReact,
  onClose,
}: ReactingProps): ReactElement {
  const { t } = useTranslation();
  const { myId, canWrite } = useThreadScope();
  const [only, setOnly] = useState<string | null>(null);
  return (
    <Sheet title={t('conversation.reactions.title')} onClose={onClose}>
      <View role="radiogroup" style={styles.chips}>
        <Chip
          title={t('conversation.reactions.all', { count: reactions.length })}
          active={only === null}
          onPress={() => setOnly(null)}
        />
        {countReactions(reactions).map(({ emoji, count }) => (
          <Chip
            key={emoji}
            title={`${emoji} ${count}`}
            active={only === emoji}
            onPress={() => setOnly(emoji)}
          />
        ))}
      </View>
      {reactions
        .filter(({ emoji }) => only === null || emoji === only)
        .map(({ userId, emoji }) => (
          <RecipientRow
            key={userId}
            userId={userId}
            actions={
              <>
                {userId === myId && canWrite && (
                  <Button
                    small
                    kind="link"
                    title={t('conversation.reactions.takeBack')}
                    onPress={() => onReact(null)}
                  />
                )}
                <Text style={styles.emoji}>{emoji}</Text>
              </>
            }
          />
        ))}
    </Sheet>
  );
}

const TICKS: Tick[] = ['read', 'delivered', 'sent'];

/** No event tells of one member's receipt, so the list asks again while it is open. */
const WHILE_OPEN = { pollingInterval: 3000, refetchOnMountOrArgChange: true };

export function ReceiptsSheet({
  messageId,
  onClose,
}: {
  messageId: string;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const query = receiptsApi.useListReceiptsQuery(
    { params: { id: messageId } },
    WHILE_OPEN,
  );
  return (
    <Sheet title={t('conversation.menu.receipts')} onClose={onClose}>
      <Loaded query={query}>
        {({ receipts }) =>
          receipts.length === 0 ? (
            <Text color="quiet" style={styles.chips}>
              {t('conversation.receipts.nobody')}
            </Text>
          ) : (
            TICKS.map(tick => {
              const people = receipts.filter(one => one.tick === tick);
              const title = t(`conversation.receipts.${tick}`);
              return (
                people.length > 0 && (
                  <View key={tick} role="group" aria-label={title}>
                    <SectionTitle>{`${title} · ${people.length}`}</SectionTitle>
                    {people.map(({ userId }) => (
                      <RecipientRow
                        key={userId}
                        userId={userId}
                        trailing={<StatusMark status={tick} size={18} />}
                      />
                    ))}
                  </View>
                )
              );
            })
          )
        }
      </Loaded>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
    paddingHorizontal: space.lg,
  },
  emoji: { fontSize: 22, lineHeight: 30 },
});
