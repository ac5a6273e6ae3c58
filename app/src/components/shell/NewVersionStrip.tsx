import { type ReactElement, useEffect, useState } from 'react';
import { useTranslate } from '../../context/LanguageContext';
import { toastError } from '../../hooks/prompts';
import { useAppDispatch, useAppSelector } from '../../hooks/redux';
import { selectConnection } from '../../redux/features/connection/connectionSlice';
import { saveAll } from '../../redux/features/session/sessionThunks';
import { watchForNewVersion } from '../../services/device/newVersion';
import { NoticeStrip } from '../ui/NoticeStrip';
import { restartApp } from './restartApp';

/** An upgrade restarts the server, so each new connection is a time to look. */
export function NewVersionStrip(): ReactElement | null {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const online = useAppSelector(selectConnection) === 'online';
  const [found, setFound] = useState(false);
  useEffect(
    () => (online ? watchForNewVersion(() => setFound(true)) : undefined),
    [online],
  );
  if (!found) return null;
  const restart = (): void => restartApp(() => setFound(false));
  return (
    <NoticeStrip
      text={t('common.newVersion')}
      action={{
        title: t('common.reload'),
        onPress: () => dispatch(saveAll()).then(restart, toastError),
      }}
    />
  );
}
