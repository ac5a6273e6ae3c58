import type { Chat } from '@kith/protocol';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/redux';
import { useSealAction } from '../../hooks/sealing/useSealAction';
import { selectIsSealed } from '../../redux/features/sealing/sealingSelectors';
import { Row } from '../ui/Row';

export function SealRow({ chat }: { chat: Chat }): ReactElement | null {
  const { t } = useTranslation();
  const seal = useSealAction(chat);
  if (useAppSelector(state => selectIsSealed(state, chat.id))) {
    return (
      <Row
        icon={Lock}
        tint="green"
        title={t('sealing.sealed')}
        note={t('sealing.sealedNote')}
      />
    );
  }
  return (
    seal && <Row {...seal} chevron tint="green" note={t('sealing.rowNote')} />
  );
}
