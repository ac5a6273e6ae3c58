import { useIsFocused } from '@react-navigation/native';
import {
  type PropsWithChildren,
  type ReactElement,
  useLayoutEffect,
  useState,
} from 'react';
import { Provider } from 'react-redux';
import { useAppStore } from '../hooks/redux';
import { pausable } from '../redux/pacing';

/** What is inside hears nothing of the store while another screen covers it, and catches up after. */
export function RestWhileCovered({
  children,
}: PropsWithChildren): ReactElement {
  const appStore = useAppStore();
  const [{ store, setPaused }] = useState(() => pausable(appStore));
  const covered = !useIsFocused();
  useLayoutEffect(() => setPaused(covered), [setPaused, covered]);
  return <Provider store={store}>{children}</Provider>;
}
