import { useTranslation } from 'react-i18next';
import { selectIsLocked } from '../../redux/features/sealing/sealingSelectors';
import { confirm, toast, toastError } from '../prompts';
import { useAppSelector } from '../redux';
import { useAttempt } from '../useAttempt';
import { useSealing } from './useSealing';

export function useStartOver(): {
  title: string;
  busy: boolean;
  onPress(): void;
} {
  const { t } = useTranslation();
  const act = useSealing();
  const locked = useAppSelector(selectIsLocked);
  const { run, busy } = useAttempt();

  async function replace(): Promise<void> {
    await act(all => all.replaceKeys());
    toast(t('sealing.startOver.done'));
  }

  return {
    title: t('sealing.startOver.action'),
    busy,
    async onPress() {
      const text = t('sealing.startOver.text');
      const sure = await confirm({
        destructive: true,
        title: t('sealing.startOver.question'),
        text: locked ? `${t('sealing.startOver.loses')} ${text}` : text,
        action: t('sealing.startOver.confirm'),
      });
      if (sure) await run(() => replace().catch(toastError));
    },
  };
}
