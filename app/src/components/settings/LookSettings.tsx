import Languages from 'lucide-react-native/icons/languages';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LANGUAGE_CHOICES, useLanguage } from '../../context/LanguageContext';
import { THEME_CHOICES, useTheme } from '../../context/ThemeContext';
import { ChoiceRow } from '../ui/ChoiceRow';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { LinkRow } from './LinkRow';

const THEME_ICONS = { system: SunMoon, light: Sun, dark: Moon };

/** Theme and language, which stay on the device through a sign-out. */
export function LookSettings(): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const language = useLanguage();
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Section title={t('settings.theme')} role="radiogroup">
        {THEME_CHOICES.map(choice => (
          <ChoiceRow
            key={choice}
            role="radio"
            icon={THEME_ICONS[choice]}
            title={t(`settings.themes.${choice}`)}
            checked={theme.choice === choice}
            onPress={() => theme.choose(choice)}
          />
        ))}
      </Section>
      <Section>
        <LinkRow
          icon={Languages}
          title={t('settings.language')}
          note={t(`settings.languages.${language.choice}`)}
          onPress={() => setChoosing(true)}
        />
      </Section>
      {choosing && (
        <Sheet
          title={t('settings.language')}
          onClose={() => setChoosing(false)}
        >
          <View role="radiogroup" aria-label={t('settings.language')}>
            {LANGUAGE_CHOICES.map(choice => (
              <ChoiceRow
                key={choice}
                role="radio"
                title={t(`settings.languages.${choice}`)}
                checked={language.choice === choice}
                onPress={() => {
                  language.choose(choice);
                  setChoosing(false);
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
