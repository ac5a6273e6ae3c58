import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslate } from '../../context/LanguageContext';
import { useAppSelector } from '../../hooks/redux';
import { selectIsSealed } from '../../redux/features/sealing/sealingSelectors';
import { Icon } from '../ui/Icon';
import { PlainView } from '../ui/plain';

/** The lock beside a sealed chat's name. */
export function SealMark({ chatId }: { chatId: string }): ReactElement | null {
  const t = useTranslate();
  if (!useAppSelector(state => selectIsSealed(state, chatId))) return null;
  return (
    <PlainView role="img" aria-label={t('sealing.sealed')}>
      <Icon of={Lock} size={14} color="green" bold />
    </PlainView>
  );
}
