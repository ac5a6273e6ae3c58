import type { ReactElement } from 'react';
import { toastError } from '../../hooks/prompts';
import { useAppDispatch, useAppSelector } from '../../hooks/redux';
import { selectConnection } from '../../redux/features/connection/connectionSlice';
import { selectThread } from '../../redux/features/messages/messageSelectors';
import { loadLatest } from '../../redux/features/messages/messageThunks';
import { Failed } from '../ui/Loaded';
import { Skeleton } from '../ui/Skeleton';

/** A chat that is not on the device: on its way, or out of reach. */
export function NotLoaded({ chatId }: { chatId: string }): ReactElement {
  const dispatch = useAppDispatch();
  const failed = useAppSelector(
    state => selectThread(state, chatId).status === 'failed',
  );
  const online = useAppSelector(state => selectConnection(state) === 'online');
  if (!failed) return <Skeleton />;
  return (
    <Failed
      error={{ code: online ? 'unavailable' : 'offline' }}
      onRetry={() => void dispatch(loadLatest(chatId)).catch(toastError)}
    />
  );
}
