import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/redux';
import { selectConnection } from '../../redux/features/connection/connectionSlice';
import { requestSync } from '../../redux/features/connection/connectionThunks';
import { inBackground } from '../../services/scheduling';
import { NoticeStrip } from '../ui/NoticeStrip';

/** Most connections are made sooner, and the list should not jump for those. */
const PATIENCE_MS = 1500;

function Outage({ offline }: { offline: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [lasting, setLasting] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setLasting(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!lasting) return null;
  return (
    <NoticeStrip
      text={t(
        offline ? 'chats.connection.offline' : 'chats.connection.connecting',
      )}
      // The strip stays if this fails, which says all there is to say.
      action={{
        title: t('common.retry'),
        onPress: () => inBackground(dispatch(requestSync())),
      }}
    />
  );
}

export function ConnectionStrip(): ReactElement | null {
  const connection = useAppSelector(selectConnection);
  const down = connection === 'offline' || connection === 'connecting';
  return down ? <Outage offline={connection === 'offline'} /> : null;
}
