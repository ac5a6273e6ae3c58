/** The code stands in the fragment, which no server or proxy is sent. */
export const connectLink = (origin: string, code: string): string =>
  `${origin}/app/connect#${code}`;

export const connectCodeIn = (text: string): string | undefined =>
  /\/app\/connect#([\w-]{1,64})$/.exec(text)?.[1];
