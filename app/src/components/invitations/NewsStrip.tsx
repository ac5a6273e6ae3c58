import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNews } from '../../hooks/invitations/useNews';
import { useAppDispatch, useAppSelector } from '../../hooks/redux';
import { formatDate } from '../../i18n/format';
import { seenNews } from '../../redux/features/invitations/invitationsApi';
import { selectUser } from '../../redux/features/session/sessionSelectors';
import { formatPhone } from '../../utils/formatPhone';
import { NoticeStrip } from '../ui/NoticeStrip';

/** What a host or a group decided about the user, one thing at a time. */
export function NewsStrip(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { news } = useNews();
  const seen = useAppSelector(seenNews.select);
  const phone = useAppSelector(selectUser)?.phone ?? '';
  const item = news.find(({ id }) => !seen.includes(id));
  if (!item) return null;
  const stillListed = seen.filter(id => news.some(one => one.id === id));
  return (
    <NoticeStrip
      text={t(`invitations.news.${item.kind}`, {
        from: item.from ?? t('invitations.news.aHost'),
        date: formatDate(item.createdAt),
        phone: formatPhone(phone),
      })}
      action={{
        title: t('invitations.news.dismiss'),
        onPress: () => dispatch(seenNews.set([...stillListed, item.id])),
      }}
    />
  );
}
