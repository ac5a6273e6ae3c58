import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/redux';
import { selectIsVerified } from '../../redux/features/sealing/sealingSelectors';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';

/** For someone with whom the user has shared a sealed chat. */
export function VerifyRow({ userId }: { userId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const verified = useAppSelector(state => selectIsVerified(state, userId));
  if (!useAppSelector(state => userId in state.sealing.pins)) return null;
  return (
    <Section>
      <Row
        chevron
        icon={ShieldCheck}
        tint="blue"
        title={t('sealing.verify.title')}
        note={t(`sealing.verify.${verified ? 'verified' : 'rowNote'}`)}
        onPress={() => navigate('Verify', { userId })}
      />
    </Section>
  );
}
