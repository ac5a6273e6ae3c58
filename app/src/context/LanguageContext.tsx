import type { TFunction } from 'i18next';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useMemo,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { deviceLanguage, i18n } from '../i18n';
import { LANGUAGES } from '../i18n/areas';
import { preferences } from '../services/device/preferences';

export const LANGUAGE_CHOICES = ['system', ...LANGUAGES] as const;
type Choice = (typeof LANGUAGE_CHOICES)[number];

const apply = (choice: Choice): void =>
  void i18n.changeLanguage(choice === 'system' ? deviceLanguage : choice);

const atStart =
  LANGUAGE_CHOICES.find(one => one === preferences.get('language')) ?? 'system';
apply(atStart);

interface ChosenLanguage {
  choice: Choice;
  choose(choice: Choice): void;
}

const LanguageContext = createContext<ChosenLanguage>({
  choice: atStart,
  choose() {},
});

/** Looks each text up once, unless values go into it. */
function remembering(t: TFunction): TFunction {
  const known = new Map<string, unknown>();
  return ((key: never, values: never) => {
    if (values) return t(key, values);
    if (!known.has(key)) known.set(key, t(key));
    return known.get(key);
  }) as TFunction;
}

const Translate = createContext<TFunction>(i18n.t);

export function LanguageProvider({
  children,
}: PropsWithChildren): ReactElement {
  const [choice, setChoice] = useState(atStart);
  const { t } = useTranslation();
  const translate = useMemo(() => remembering(t), [t]);
  const value = useMemo<ChosenLanguage>(
    () => ({
      choice,
      choose(next) {
        preferences.set('language', next);
        apply(next);
        setChoice(next);
      },
    }),
    [choice],
  );
  return (
    <LanguageContext value={value}>
      <Translate value={translate}>{children}</Translate>
    </LanguageContext>
  );
}

/** The `t` of one shared useTranslation, which is too slow to call in each row of a list. */
export const useTranslate = (): TFunction => useContext(Translate);

export const useLanguage = (): ChosenLanguage => useContext(LanguageContext);
