import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerHasLevel } from '../../hooks/useServerHasLevel';
import { Section } from '../ui/Section';
import { LinkRow } from './LinkRow';

export function SavedLink(): ReactElement | null {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  if (!useServerHasLevel(2)) return null;
  return (
    <Section>
      <LinkRow
        icon={Bookmark}
        tint="amber"
        title={t('keeping.saved')}
        onPress={() => navigate('Saved')}
      />
    </Section>
  );
}
