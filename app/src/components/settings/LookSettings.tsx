import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Languages from 'lucide-react-native/icons/languages';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_CHOICES, useLanguage } from '../../context/LanguageContext';
import {
  TEXT_SIZES,
  type TextSize,
  THEME_CHOICES,
  useTheme,
} from '../../context/ThemeContext';
import { ChoiceRow } from '../ui/ChoiceRow';
import { Section } from '../ui/Section';
import { ChoiceSetting } from './ChoiceSetting';

const THEME_TILES = {
  system: { icon: SunMoon, tint: 'grey' },
  light: { icon: Sun, tint: 'amber' },
  dark: { icon: Moon, tint: 'violet' },
} as const;

/** Theme, text size and language, which stay on the device through a sign-out. */
export function LookSettings(): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const language = useLanguage();
  return (
    <>
      <Section title={t('settings.theme')} role="radiogroup">
        {THEME_CHOICES.map(choice => (
          <ChoiceRow
            key={choice}
            role="radio"
            {...THEME_TILES[choice]}
            title={t(`settings.themes.${choice}`)}
            checked={theme.choice === choice}
            onPress={() => theme.choose(choice)}
          />
        ))}
      </Section>
      <Section>
        <ChoiceSetting
          icon={ALargeSmall}
          tint="pink"
          title={t('settings.textSize')}
          options={Object.keys(TEXT_SIZES) as TextSize[]}
          titleOf={size => t(`settings.textSizes.${size}`)}
          value={theme.size}
          onChange={theme.resize}
        />
        <ChoiceSetting
          icon={Languages}
          tint="blue"
          title={t('settings.language')}
          options={LANGUAGE_CHOICES}
          titleOf={choice => t(`settings.languages.${choice}`)}
          value={language.choice}
          onChange={language.choose}
        />
      </Section>
    </>
  );
}
