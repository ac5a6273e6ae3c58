import { UPLOAD_BYTES } from '@kith/protocol';
import type { ReactElement } from 'react';
import { useTranslate } from '../../context/LanguageContext';
import { agreesToSendWhole } from '../../hooks/media/pickProblems';
import { useAppDispatch } from '../../hooks/redux';
import {
  leaveOut,
  sendAsFile,
  unreadableIn,
} from '../../redux/features/media/mediaThunks';
import type { PendingSend } from '../../redux/features/outbox/outboxItem';
import { Button } from '../ui/Button';

/** The ways on for a message of which the server could not read one photo or video. */
export function UnreadableOffers({
  send,
}: {
  send: PendingSend;
}): ReactElement | null {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const file = unreadableIn(send);
  if (!file) return null;
  return (
    <>
      {(send.attachments.length > 1 || send.text !== null) && (
        <Button
          small
          kind="quiet"
          title={t('media.leaveOut')}
          onPress={() => dispatch(leaveOut(send.id, file))}
        />
      )}
      {file.sizeBytes <= UPLOAD_BYTES.file && (
        <Button
          small
          kind="quiet"
          title={t('media.sendAsFile')}
          onPress={async () => {
            if (await agreesToSendWhole([file.fileName])) {
              dispatch(sendAsFile(send.id, file));
            }
          }}
        />
      )}
    </>
  );
}
