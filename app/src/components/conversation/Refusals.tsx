import type { ReactElement } from 'react';
import { useTranslate } from '../../context/LanguageContext';
import { copyAndSay } from '../../hooks/prompts';
import { useAppDispatch, useAppSelector } from '../../hooks/redux';
import { errorText } from '../../i18n/errorText';
import { selectRefusals } from '../../redux/features/outbox/outboxSelectors';
import {
  discardItem,
  retryItem,
} from '../../redux/features/outbox/outboxThunks';
import { isFault } from '../../services/failure';
import { NoticeStrip } from '../ui/NoticeStrip';

/** Why a reaction, edit or delete failed, one at a time. An edit's text is handed back. */
export function Refusals({ chatId }: { chatId: string }): ReactElement | null {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const change = useAppSelector(state => selectRefusals(state, chatId)[0]);
  if (!change) return null;
  const typed = change.kind === 'edit' && change.text;
  return (
    <NoticeStrip
      text={t(`conversation.refused.${change.kind}`, {
        reason: errorText(change.error),
      })}
      action={
        change.error && isFault(change.error)
          ? {
              title: t('common.retry'),
              onPress: () => dispatch(retryItem(change.id)),
            }
          : undefined
      }
      otherAction={{
        title: t(typed ? 'conversation.refused.copy' : 'common.close'),
        async onPress() {
          if (typed) await copyAndSay(typed);
          dispatch(discardItem(change.id));
        },
      }}
    />
  );
}
