import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/redux';
import { useListSessionsQuery } from '../../redux/features/account/accountApi';
import {
  reviewedSessions,
  unreviewedSession,
} from '../../redux/features/account/reviewedSessions';
import { NoticeStrip } from '../ui/NoticeStrip';

/** Stays until the user has looked at their devices. */
export function NewSignInStrip(): ReactElement | null {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const sessions = useListSessionsQuery().data?.sessions ?? [];
  const session = unreviewedSession(
    sessions,
    useAppSelector(reviewedSessions.select),
  );
  if (!session) return null;
  const name = session.deviceName || t('settings.devices.unnamed');
  return (
    <NoticeStrip
      text={t('settings.devices.newSignIn', { name })}
      action={{
        title: t('settings.devices.review'),
        onPress: () => navigate('Sessions'),
      }}
    />
  );
}
