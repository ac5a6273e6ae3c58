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
import { enlargeText } from '../theme/textSize';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

/** How many times larger than the system's setting each choice makes text. */
export const TEXT_SIZES = { usual: 1, large: 1.15, larger: 1.3, largest: 1.5 };
export type TextSize = keyof typeof TEXT_SIZES;

interface ChosenTheme extends Theme {
  choice: ThemeChoice;
  choose(choice: ThemeChoice): void;
  size: TextSize;
  resize(size: TextSize): void;
}

const ThemeContext = createContext<ChosenTheme>({
  ...themes.light,
  choice: 'system',
  choose() {},
  size: 'usual',
  resize() {},
});

const keptChoice = (): ThemeChoice =>
  THEME_CHOICES.find(one => one === preferences.get('theme')) ?? 'system';

function keptSize(): TextSize {
  const kept = preferences.get('textSize') ?? '';
  return kept in TEXT_SIZES ? (kept as TextSize) : 'usual';
}

enlargeText(TEXT_SIZES[keptSize()]);

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const [choice, setChoice] = useState(keptChoice);
  const [size, setSize] = useState(keptSize);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const value = useMemo<ChosenTheme>(
    () => ({
      ...themes[choice === 'system' ? system : choice],
      choice,
      choose(next) {
        preferences.set('theme', next);
        setChoice(next);
      },
      size,
      resize(next) {
        preferences.set('textSize', next);
        enlargeText(TEXT_SIZES[next]);
        setSize(next);
      },
    }),
    [choice, size, system],
  );
  return <ThemeContext value={value}>{children}</ThemeContext>;
}

export const useTheme = (): ChosenTheme => useContext(ThemeContext);

/** Makes a hook for a component's styles, which are built once for each theme and text size. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (colors: Colors) => T,
): () => T {
  const built = new Map<string, T>();
  return function useStyles() {
    const { colors, dark, size } = useTheme();
    const key = `${dark} ${size}`;
    const styles = built.get(key) ?? StyleSheet.create(build(colors) as never);
    built.set(key, styles);
    return styles;
  };
}
