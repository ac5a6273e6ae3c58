import { useTranslation } from 'react-i18next';
import type { PendingSend } from '../../redux/features/outbox/outboxItem';
import {
  discardItem,
  retryItem,
} from '../../redux/features/outbox/outboxThunks';
import { confirm } from '../prompts';
import { useAppDispatch } from '../redux';

export function usePendingActions({ id }: PendingSend): {
  retry(): void;
  discard(): Promise<void>;
} {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return {
    retry: () => dispatch(retryItem(id)),
    async discard() {
      const sure = await confirm({
        title: t('chats.stranded.discardTitle'),
        text: t('chats.stranded.discardText'),
        action: t('common.discard'),
        destructive: true,
      });
      if (sure) dispatch(discardItem(id));
    },
  };
}
