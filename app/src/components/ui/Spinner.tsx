import type { ReactElement } from 'react';
import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native';
import { useTranslate } from '../../context/LanguageContext';
import { useTheme } from '../../context/ThemeContext';

/** It is named "Loading", unless it is hidden from screen readers beside words that say so. */
export function Spinner(props: ActivityIndicatorProps): ReactElement {
  const t = useTranslate();
  return (
    <ActivityIndicator
      aria-label={props['aria-hidden'] ? undefined : t('common.loading')}
      color={useTheme().colors.pink}
      {...props}
    />
  );
}
