import { useTranslation } from 'react-i18next';
import { exportData } from '../../redux/features/account/exportData';
import { selectHoldsImports } from '../../redux/features/circle/bookThunks';
import { selectUnsentCount } from '../../redux/features/outbox/outboxSelectors';
import { selectHoldsLastKeys } from '../../redux/features/sealing/sealingSelectors';
import {
  deleteAccount,
  signOut,
} from '../../redux/features/session/sessionThunks';
import type { Saved } from '../../services/device/downloads';
import { confirm, type Question, toast, toastError } from '../prompts';
import { useAppDispatch, useAppSelector } from '../redux';
import { useAttempt } from '../useAttempt';

interface Action {
  busy: boolean;
  onPress(): void;
}

function useAction(
  job: () => Promise<unknown>,
  question?: Omit<Question, 'destructive'>,
): Action {
  const { run, busy } = useAttempt();
  return {
    busy,
    async onPress() {
      if (question && !(await confirm({ ...question, destructive: true }))) {
        return;
      }
      await run(() => job().catch(toastError));
    },
  };
}

export function useAccountActions(
  beforeSignOut?: () => void,
): Record<'exporting' | 'exportingSealed' | 'signingOut' | 'deleting', Action> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const count = useAppSelector(selectUnsentCount);
  const holdsImports = useAppSelector(selectHoldsImports);
  const holdsLastKeys = useAppSelector(selectHoldsLastKeys);
  function sayOf(saved: Saved) {
    if (saved === 'cancelled') return;
    toast(t(saved === 'browser' ? 'settings.exporting' : 'settings.exported'));
  }
  return {
    exporting: useAction(() => dispatch(exportData()).then(sayOf)),
    exportingSealed: useAction(async () => {
      const { exportSealed } =
        await import('../../redux/features/account/exportSealed');
      sayOf(await dispatch(exportSealed()));
    }),
    signingOut: useAction(
      () => {
        beforeSignOut?.();
        return dispatch(signOut());
      },
      {
        title: t('settings.signOutTitle'),
        text: [
          holdsLastKeys && t('sealing.signOut'),
          count > 0
            ? t('settings.unsent', { count })
            : !holdsLastKeys && t('settings.signOutText'),
          holdsImports && t('circle.importsLost'),
        ]
          .filter(Boolean)
          .join(' '),
        action: t('settings.signOut'),
      },
    ),
    deleting: useAction(() => dispatch(deleteAccount()), {
      title: t('settings.deleteTitle'),
      text: t('settings.deleteText'),
      action: t('settings.deleteAction'),
    }),
  };
}
