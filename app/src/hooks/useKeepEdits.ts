import {
  type NavigationAction,
  type NavigationState,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useRef } from 'react';
import { i18n } from '../i18n';
import { confirm } from './prompts';

export const confirmDiscard = (): Promise<boolean> =>
  confirm({
    title: i18n.t('common.discardTitle'),
    action: i18n.t('common.discard'),
    destructive: true,
  });

/** The system's Back, a swipe, or a browser's Back, which resets to the screen beneath. */
function goesBack(
  { type, payload }: NavigationAction,
  state?: NavigationState,
) {
  const target = (payload as Partial<NavigationState> | undefined)?.routes?.at(
    -1,
  );
  return type === 'RESET'
    ? target?.key === state?.routes.at(-2)?.key
    : type === 'GO_BACK' || type === 'POP';
}

/**
 * Asks before a screen with unsaved edits is left. Call the result once they
 * are saved. On a later step of one screen, Back calls `stepBack` instead.
 */
export function useKeepEdits(
  edited: boolean,
  stepBack?: () => void,
): () => void {
  const navigation = useNavigation();
  const saved = useRef(false);
  usePreventRemove(
    edited || Boolean(stepBack),
    async ({ data: { action } }) => {
      if (
        stepBack &&
        !saved.current &&
        goesBack(action, navigation.getState())
      ) {
        stepBack();
      } else if (saved.current || !edited || (await confirmDiscard())) {
        navigation.dispatch(action);
      }
    },
  );
  return () => void (saved.current = true);
}
