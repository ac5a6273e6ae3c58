import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { i18n } from '../i18n';
import { confirm } from './prompts';

export const confirmDiscard = (): Promise<boolean> =>
  confirm({
    title: i18n.t('common.discardTitle'),
    action: i18n.t('common.discard'),
    destructive: true,
  });

/** Asks before a screen with unsaved edits is left. Call the result once they are saved. */
export function useKeepEdits(edited: boolean): () => void {
  const navigation = useNavigation();
  const saved = useRef(false);
  usePreventRemove(edited, async ({ data }) => {
    if (saved.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });
  return () => void (saved.current = true);
}
