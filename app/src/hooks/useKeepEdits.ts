import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from './prompts';

/** Asks before a screen with unsaved edits is left. Call the result once they are saved. */
export function useKeepEdits(edited: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saved = useRef(false);
  usePreventRemove(edited, async ({ data }) => {
    const leave =
      saved.current ||
      (await confirm({
        title: t('common.discardTitle'),
        action: t('common.discard'),
        destructive: true,
      }));
    if (leave) navigation.dispatch(data.action);
  });
  return () => void (saved.current = true);
}
