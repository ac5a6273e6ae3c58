import type { ReactElement } from 'react';
import { SystemBars as EdgeToEdgeBars } from 'react-native-edge-to-edge';

interface Props {
  /** The colour of the clock and icons: light on a dark header. */
  content: 'light' | 'dark';
  /** The same for Android's navigation bar. Left out, it stays as it is. */
  navigationContent?: 'light' | 'dark';
}

/** The one mounted last wins, so a screen can override the app's. */
export function SystemBars({
  content,
  navigationContent,
}: Props): ReactElement | null {
  return (
    <EdgeToEdgeBars
      style={{ statusBar: content, navigationBar: navigationContent }}
    />
  );
}
