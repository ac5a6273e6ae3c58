import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useMemo,
  useState,
} from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { preferences } from '../services/device/preferences';
import { type Colors, type Theme, themes } from '../theme';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

interface ChosenTheme extends Theme {
  choice: ThemeChoice;
  choose(choice: ThemeChoice): void;
}

const ThemeContext = createContext<ChosenTheme>({
  ...themes.light,
  choice: 'system',
  choose() {},
});

const keptChoice = (): ThemeChoice =>
  THEME_CHOICES.find(one => one === preferences.get('theme')) ?? 'system';

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const [choice, setChoice] = useState(keptChoice);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const value = useMemo<ChosenTheme>(
    () => ({
      ...themes[choice === 'system' ? system : choice],
      choice,
      choose(next) {
        preferences.set('theme', next);
        setChoice(next);
      },
    }),
    [choice, system],
  );
  return <ThemeContext value={value}>{children}</ThemeContext>;
}

export const useTheme = (): ChosenTheme => useContext(ThemeContext);

/** Makes a hook for a component's styles, which are built once for each theme. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (colors: Colors) => T,
): () => T {
  const built = new Map<Colors, T>();
  return function useStyles() {
    const { colors } = useTheme();
    const styles =
      built.get(colors) ?? StyleSheet.create(build(colors) as never);
    built.set(colors, styles);
    return styles;
  };
}
