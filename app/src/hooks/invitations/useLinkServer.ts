import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';
import { setServerAddress } from '../../redux/features/session/sessionThunks';
import { useAppDispatch } from '../redux';
import { useAttempt } from '../useAttempt';

/** Turns a phone to the server that a link names. A browser's is the one that it came from. */
export function useLinkServer(server: string | undefined): {
  ready: boolean;
  error: unknown;
  retry(): void;
} {
  const dispatch = useAppDispatch();
  const { run, error } = useAttempt();
  const [reached, setReached] = useState<string>();
  const wanted = Platform.OS === 'web' ? undefined : server;
  async function retry(): Promise<void> {
    if (wanted && (await run(() => dispatch(setServerAddress(wanted))))) {
      setReached(wanted);
    }
  }
  const turn = useEffectEvent(retry);
  useEffect(() => void turn(), [wanted]);
  return { ready: reached === wanted, error, retry };
}
