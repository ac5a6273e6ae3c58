import type { ReactElement } from 'react';
import { useTranslate } from '../../context/LanguageContext';
import { useGoToChat } from '../../hooks/chats/useGoToChat';
import { offerInChat } from '../../hooks/media/useSharedFiles';
import { useAppDispatch } from '../../hooks/redux';
import { returnToDraft } from '../../redux/features/drafts/draftThunks';
import type { Share } from '../../services/device/incomingShares';
import { releasePicks } from '../../services/media/keepPicks';
import { ChatPickerSheet } from '../conversation/ChatPickerSheet';

/** The share goes to a chat's composer, so that nothing is sent unseen. */
export function ShareSheet({
  share: { text, files },
  onDone,
}: {
  share: Share;
  onDone(): void;
}): ReactElement {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const openChat = useGoToChat();
  const names = files.map(({ name }) => name).join(', ');
  return (
    <ChatPickerSheet
      title={t('media.shareTo')}
      excerpt={[text, names].filter(Boolean).join(' · ')}
      onPick={chatId => {
        if (text) {
          dispatch(
            returnToDraft(chatId, {
              text,
              mentions: [],
              quotedMessageId: null,
            }),
          );
        }
        if (files.length > 0) offerInChat(chatId, files);
        onDone();
        openChat(chatId);
      }}
      onClose={() => {
        releasePicks(files);
        onDone();
      }}
    />
  );
}
