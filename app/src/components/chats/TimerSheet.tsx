import { TIMER_CHOICES } from '@kith/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { succeeds } from '../../hooks/chats/succeeds';
import { useChat } from '../../hooks/chats/useChat';
import { groupsApi } from '../../redux/features/groups/groupsApi';
import { space } from '../../theme';
import { wordTimer } from '../../utils/wordMessage';
import { ChoiceRow } from '../ui/ChoiceRow';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

/** Chooses when a chat's new messages disappear. It closes once the server has agreed. */
export function TimerSheet({
  chatId,
  onClose,
}: {
  chatId: string;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const chat = useChat(chatId);
  const [update, { isLoading }] = groupsApi.useUpdateGroupMutation();
  const current = chat?.disappearAfter ?? null;
  const barred = chat?.type === 'group' && chat.role !== 'admin';
  const title = t('tidying.timer.title');

  async function choose(disappearAfter: number | null): Promise<void> {
    if (
      await succeeds(
        update({ params: { id: chatId }, body: { disappearAfter } }),
      )
    ) {
      onClose();
    }
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Text variant="preview" color="quiet" style={styles.explain}>
        {t('tidying.timer.explain')}
        {barred && ` ${t('tidying.timer.adminsOnly')}`}
      </Text>
      <Section close role="radiogroup" label={title}>
        {[...new Set([null, ...TIMER_CHOICES, current])].map(seconds => (
          <ChoiceRow
            key={seconds ?? 'off'}
            role="radio"
            title={seconds ? wordTimer(t, seconds) : t('tidying.timer.off')}
            checked={seconds === current}
            disabled={barred || isLoading}
            onPress={() => choose(seconds)}
          />
        ))}
      </Section>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  explain: { paddingHorizontal: space.xl, paddingBottom: space.sm },
});
