type Tree = { [key: string]: string | Tree };

type SameKeys<T> = {
  [K in keyof T]: T[K] extends string ? string : SameKeys<T[K]>;
};

/** An area's text in both languages. A key that Spanish lacks does not compile. */
export const words = <T extends Tree>(
  en: T,
  es: NoInfer<SameKeys<T>>,
): { en: T; es: SameKeys<T> } => ({ en, es });
