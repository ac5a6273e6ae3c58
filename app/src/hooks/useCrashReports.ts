import { useEffect } from 'react';
import { useGetSettingsQuery } from '../redux/features/account/accountApi';
import {
  selectSessionStatus,
  selectUserId,
} from '../redux/features/session/sessionSelectors';
import { crashReports } from '../services/device/crashReports';
import { useAppSelector } from './redux';

/** Reports a member's crashes to Sentry, if their server's host has set that up. */
export function useCrashReports(): void {
  const userId = useAppSelector(selectUserId);
  const skip = useAppSelector(selectSessionStatus) !== 'signedIn';
  const { currentData } = useGetSettingsQuery(undefined, { skip });
  const dsn = currentData?.sentryDsn ?? null;
  useEffect(() => void crashReports.start(dsn), [dsn]);
  useEffect(() => crashReports.setUser(userId), [userId]);
}
