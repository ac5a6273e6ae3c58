import { useEffect, useState } from 'react';
import {
  linkThisDevice,
  type ShownLink,
} from '../../redux/features/account/linkThisDevice';
import { reportIfFault } from '../../services/failure';
import { useAppDispatch } from '../redux';

interface State {
  link?: ShownLink;
  error?: unknown;
}

/** One try at linking this device, for as long as its component is shown. */
export function useShownLink(): State {
  const dispatch = useAppDispatch();
  const [state, setState] = useState<State>({});
  useEffect(() => {
    const mounted = new AbortController();
    dispatch(linkThisDevice(mounted.signal, link => setState({ link }))).catch(
      (error: unknown) => {
        if (mounted.signal.aborted) return;
        reportIfFault(error);
        setState({ error });
      },
    );
    return () => mounted.abort();
  }, [dispatch]);
  return state;
}
