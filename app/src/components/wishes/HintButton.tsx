import type { Wish } from '@kith/protocol';
import Send from 'lucide-react-native/icons/send';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../../hooks/prompts';
import { useAppDispatch } from '../../hooks/redux';
import { useHintCheck } from '../../hooks/wishes/useHintCheck';
import { sendMessage } from '../../redux/features/outbox/outboxThunks';
import { ChatPickerSheet } from '../conversation/ChatPickerSheet';
import { Button } from '../ui/Button';

interface Props {
  wish: Wish;
  small?: boolean;
}

/** Sends a wish into chats, as a card. */
export function HintButton({ wish, small }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const mayHint = useHintCheck();
  const [picking, setPicking] = useState(false);
  async function send(chatIds: string[]): Promise<void> {
    if (!(await mayHint(wish, chatIds))) return;
    for (const chatId of chatIds) {
      await dispatch(sendMessage({ chatId, wishId: wish.id }));
    }
    toast(t('wishes.hinted'));
  }
  return (
    <>
      <Button
        small={small}
        kind={small ? 'outline' : 'fill'}
        icon={Send}
        title={t('wishes.hint')}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <ChatPickerSheet
          title={t('wishes.hintAWish')}
          excerpt={wish.title}
          onSend={send}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
