/** A group's link, or a one-time invitation. */
export interface JoinLink {
  kind: 'group' | 'invitation';
  token: string;
  /** The server that it names, if it does. */
  server?: string;
}

/** Under /app/. An invitation's token stands in the fragment, which reaches no log. */
export const linkPath = ({ kind, token }: JoinLink, query = ''): string =>
  kind === 'group' ? `join/${token}${query}` : `invitation${query}#${token}`;

export const webLink = (origin: string, link: JoinLink): string =>
  `${origin}/app/${linkPath(link)}`;

/** The same for the phone app, which must be told the server. */
export const phonePath = (origin: string, link: JoinLink): string =>
  linkPath(link, `?server=${encodeURIComponent(origin)}`);

const START = String.raw`(?:(https?:\/\/[^\s/]+)?\/app\/|kith:\/\/)`;
const SERVER = String.raw`\/?(?:\?server=((?:[\w.-]|%(?:3A|2F|5B|5D))+))?`;
const GROUP = new RegExp(
  String.raw`${START}join\/([\w-]{1,64})(?![\w-])${SERVER}`,
  'i',
);
const INVITATION = new RegExp(
  String.raw`${START}invitation${SERVER}[^\s#]*#([\w-]{1,512})`,
  'i',
);

/** The link in a text, also when the message around it was pasted too. */
export function joinLinkIn(text: string): JoinLink | null {
  const named = (origin?: string, query?: string) =>
    query ? decodeURIComponent(query) : origin;
  const [, origin, query, token] = INVITATION.exec(text) ?? [];
  if (token) return { kind: 'invitation', token, server: named(origin, query) };
  const group = GROUP.exec(text);
  if (!group?.[2]) return null;
  return { kind: 'group', token: group[2], server: named(group[1], group[3]) };
}

export const hostIn = (origin: string): string =>
  origin.replace(/^\w+:\/\//, '');

const LOOPBACK =
  /^(([\w-]+\.)*localhost|127(\.\d+){3}|0\.0\.0\.0|\[::1?\])(:\d+)?$/i;

/** No other machine gets to this server by such an address. */
export const isLoopback = (origin: string): boolean =>
  LOOPBACK.test(hostIn(origin));
