import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { errorCode } from '../../i18n/errorText';
import { Empty } from './Empty';
import { ErrorWords } from './ErrorWords';
import { NoticeStrip } from './NoticeStrip';
import { Skeleton } from './Skeleton';

export function Failed({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry(): void;
}): ReactElement {
  const { t } = useTranslation();
  const offline = errorCode(error) === 'offline';
  return (
    <Empty
      icon={offline ? WifiOff : CircleAlert}
      title={t(offline ? 'common.offline' : 'common.notLoaded')}
      text={<ErrorWords of={error} />}
      action={{ title: t('common.retry'), onPress: onRetry }}
    />
  );
}

interface Props<T> {
  /** The result of an RTK Query hook. */
  query: {
    currentData?: T;
    error?: unknown;
    isFetching: boolean;
    refetch(): unknown;
  };
  children(data: T): ReactNode;
}

/** A query's loading, error and offline states. What is already known stays in view. */
export function Loaded<T>({ query, children }: Props<T>): ReactElement {
  const { t } = useTranslation();
  const { currentData: data, error, isFetching, refetch } = query;
  const failed = error !== undefined && !isFetching;
  if (data === undefined || errorCode(error) === 'not_found') {
    return failed ? <Failed error={error} onRetry={refetch} /> : <Skeleton />;
  }
  return (
    <>
      {failed && (
        <NoticeStrip
          text={t('common.outOfDate')}
          action={{ title: t('common.retry'), onPress: refetch }}
        />
      )}
      {children(data)}
    </>
  );
}
