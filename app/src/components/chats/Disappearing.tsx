import { type Chat, TIMER_CHOICES } from '@kith/protocol';
import type { TFunction } from 'i18next';
import Timer from 'lucide-react-native/icons/timer';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { succeeds } from '../../hooks/prompts';
import { useServerHasLevel } from '../../hooks/useServerHasLevel';
import { groupsApi } from '../../redux/features/groups/groupsApi';
import { wordTimer } from '../../utils/wordMessage';
import { ChoiceSheet } from '../ui/ChoiceSheet';
import { Row } from '../ui/Row';

const titleOf = (t: TFunction, seconds: number | null | undefined): string =>
  seconds ? wordTimer(t, seconds) : t('tidying.timer.off');

/** Chooses when a chat's new messages disappear. It closes once the server has agreed. */
export function TimerSheet({
  chat: { id, type, role, disappearAfter: current = null },
  onClose,
}: {
  chat: Pick<Chat, 'id' | 'type' | 'role' | 'disappearAfter'>;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const [update, { isLoading }] = groupsApi.useUpdateGroupMutation();
  const barred = type === 'group' && role !== 'admin';
  const explanation = t('tidying.timer.explain');

  async function choose(disappearAfter: number | null): Promise<void> {
    const call = { params: { id }, body: { disappearAfter } };
    if (await succeeds(update(call))) onClose();
  }

  return (
    <ChoiceSheet
      title={t('tidying.timer.title')}
      lead={
        barred ? `${explanation} ${t('tidying.timer.adminsOnly')}` : explanation
      }
      options={[...new Set([null, ...TIMER_CHOICES, current])]}
      titleOf={seconds => titleOf(t, seconds)}
      value={current}
      disabled={barred || isLoading}
      onChange={choose}
      onClose={onClose}
    />
  );
}

export function TimerRow({ chat }: { chat: Chat }): ReactElement | null {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);

  if (!useServerHasLevel(2) || chat.peer?.deleted) return null;
  return (
    <>
      <Row
        chevron
        icon={Timer}
        tint="amber"
        title={t('tidying.timer.title')}
        note={titleOf(t, chat.disappearAfter)}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <TimerSheet chat={chat} onClose={() => setChoosing(false)} />
      )}
    </>
  );
}
