import type { ServerEvent } from '@kith/protocol';
import { i18n } from '../../../i18n';
import type { Deliver } from '../../../services/pushGateway';
import { joiningHeard } from '../../events';
import { addAppListener } from '../../listeners';
import type { AppThunk } from '../../thunk';

/** Subjects of notifications, beside a chat's id. The second is followed by one. */
export const NEWCOMERS = 'newcomers';
export const APPLICANTS = 'applicants/';
export const DECLINED = 'declined';

function noticeOf(step: ServerEvent<'joining'>) {
  const { t } = i18n;
  if (step.kind === 'waits') {
    const body = t('invitations.news.waits', step);
    return { subject: NEWCOMERS, title: t('host.waiting.title'), body };
  }
  const { kind, chatId, title } = step;
  if (step.kind === 'applied') {
    const body = t('invitations.news.applied', step);
    return { subject: APPLICANTS + chatId, title, body };
  }
  const body = t(`invitations.news.${step.kind}`, { from: title });
  return { subject: kind === 'approved' ? chatId : DECLINED, title, body };
}

/** Notifies of people who wait, and of a group's answer. Answers a function that stops it. */
export const watchJoining =
  (deliver: Deliver): AppThunk<() => void> =>
  dispatch =>
    dispatch(
      addAppListener({
        actionCreator: joiningHeard,
        effect({ payload }) {
          const { subject, ...words } = noticeOf(payload);
          const channelName = i18n.t('notifications.channel');
          deliver(subject, { ...words, channelName, silent: false });
        },
      }),
    ) as unknown as () => void;
