import Eye from 'lucide-react-native/icons/eye';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '../ui/Row';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const QUESTIONS = [
  { name: 'readers', icon: Eye, tint: 'blue' },
  { name: 'lostDevice', icon: LifeBuoy, tint: 'amber' },
] as const;

/** What a family asks first. The answers are in the app, so they open offline. */
export function Help(): ReactElement {
  const { t } = useTranslation();
  const [asked, setAsked] = useState<(typeof QUESTIONS)[number]['name']>();
  return (
    <>
      <Section title={t('settings.help.title')}>
        {QUESTIONS.map(({ name, ...tile }) => (
          <LinkRow
            key={name}
            {...tile}
            title={t(`settings.help.${name}.question`)}
            onPress={() => setAsked(name)}
          />
        ))}
      </Section>
      {asked && (
        <Sheet
          padded
          title={t(`settings.help.${asked}.question`)}
          onClose={() => setAsked(undefined)}
        >
          <Text>{t(`settings.help.${asked}.answer`)}</Text>
          <Text>{t(`settings.help.${asked}.ifSealed`)}</Text>
        </Sheet>
      )}
    </>
  );
}
