import { LIMITS } from '@kith/protocol';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import {
  type Recipient,
  useRecipients,
} from '../../hooks/conversation/useRecipients';
import { useAppSelector } from '../../hooks/redux';
import { useAttempt } from '../../hooks/useAttempt';
import { selectIsSealed } from '../../redux/features/sealing/sealingSelectors';
import { radius, space } from '../../theme';
import { useLargeText } from '../../theme/useLargeText';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { ChoiceRow } from '../ui/ChoiceRow';
import { Empty } from '../ui/Empty';
import { FieldError } from '../ui/Field';
import { Row } from '../ui/Row';
import { SearchBox } from '../ui/SearchBox';
import { List } from '../ui/List';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

type Props = {
  title: string;
  /** What is being sent. */
  excerpt?: string;
  /** It comes out of a sealed chat. */
  sealed?: boolean;
  onClose(): void;
} & (
  | { onSend(chatIds: string[]): Promise<unknown>; onPick?: undefined }
  /** One tap chooses one chat, and the caller closes the sheet. */
  | { onPick(chatId: string): void; onSend?: undefined }
);

/** Chooses a few chats to send something to. It closes once that is queued, or says why not. */
export function ChatPickerSheet({
  title,
  excerpt,
  sealed,
  onSend,
  onPick,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const largeText = useLargeText();
  const [search, setSearch] = useState('');
  const [chosen, setChosen] = useState<Recipient[]>([]);
  const { found, chatIdsOf } = useRecipients(search);
  const { run, busy, error } = useAttempt();
  const staysSealed = useAppSelector(state =>
    chosen.every(({ chatId }) => chatId && selectIsSealed(state, chatId)),
  );
  const count = chosen.length;
  const full = count >= LIMITS.forwardTargets;

  async function send(): Promise<void> {
    if (await run(async () => onSend?.(await chatIdsOf(chosen)))) onClose();
  }

  function renderRow({ item }: { item: Recipient }): ReactElement {
    const { id, chatId, name, avatarUrl, memberCount } = item;
    const checked = chosen.some(one => one.id === id);
    const row = {
      title: name,
      note: memberCount
        ? t('groups.memberCount', { count: memberCount })
        : !chatId && t('conversation.picker.newChat'),
      leading: <Avatar id={id} name={name} url={avatarUrl} size={48} />,
    };
    if (onPick) {
      const pick = async () => onPick((await chatIdsOf([item]))[0]!);
      return <Row {...row} chevron disabled={busy} onPress={() => run(pick)} />;
    }
    return (
      <ChoiceRow
        {...row}
        role="checkbox"
        checked={checked}
        disabled={full && !checked}
        onPress={() =>
          setChosen(
            checked ? chosen.filter(one => one.id !== id) : [...chosen, item],
          )
        }
      />
    );
  }

  return (
    <Sheet tall title={title} onClose={onClose}>
      <View style={styles.block}>
        {excerpt && !largeText ? (
          <View style={styles.excerpt}>
            <Text variant="preview" color="quiet" numberOfLines={2}>
              {excerpt}
            </Text>
          </View>
        ) : null}
        <SearchBox
          label={t('conversation.picker.search')}
          value={search}
          onChangeText={setSearch}
        />
      </View>
      {found.length === 0 ? (
        <Empty
          icon={Users}
          title={t('conversation.picker.nobody')}
          text={t('conversation.picker.nobodyText')}
        />
      ) : (
        <List
          data={found}
          keyExtractor={one => one.id}
          renderItem={renderRow}
        />
      )}
      <View style={styles.block}>
        <FieldError of={error} />
        {sealed && !staysSealed && (
          <Text role="status" variant="preview" color="amber" center>
            {t('sealing.forward')}
          </Text>
        )}
        {full && (
          <Text role="status" variant="caption" color="quiet" center>
            {t('conversation.picker.limit', { count })}
          </Text>
        )}
        {onSend && (
          <Button
            title={
              count > 0
                ? t('conversation.picker.sendTo', { count })
                : t('conversation.picker.choose')
            }
            icon={count > 0 ? SendHorizontal : undefined}
            disabled={count === 0}
            busy={busy}
            onPress={send}
          />
        )}
      </View>
    </Sheet>
  );
}

const useStyles = makeStyles(colors => ({
  block: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  excerpt: {
    padding: 10,
    borderRadius: radius.quote,
    borderLeftWidth: 3,
    borderColor: colors.accent,
    backgroundColor: colors.canvas,
  },
}));
