import type { Chat } from '@kith/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequest } from '../../hooks/chats/useRequest';
import { AnswerPanel } from './AnswerPanel';

/** Who is asking, what accepting means, and the three answers. */
export function RequestAnswers({ chat }: { chat: Chat }): ReactElement {
  const { t } = useTranslation();
  const { name, remove, ...answers } = useRequest(chat);
  const { peer } = chat;
  const directText = peer?.deleted
    ? t('chats.requests.deleted')
    : t('chats.requests.direct', { name });
  const groupText = name
    ? t('chats.requests.addedBy', { name })
    : t('chats.requests.added');
  return (
    <AnswerPanel
      {...answers}
      phone={peer?.phone}
      text={peer ? directText : groupText}
      refusal={t('common.delete')}
      refuse={remove}
    />
  );
}
