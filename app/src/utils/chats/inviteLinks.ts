export const inviteLink = (origin: string, code: string): string =>
  `${origin}/app/join/${code}`;

const LINK = /(?:\/app\/|kith:\/\/)join\/([\w-]{1,64})(?![\w-])/i;

/** The code of an invite link, also when the message around it was pasted too. */
export const inviteCodeIn = (text: string): string | undefined =>
  LINK.exec(text)?.[1];
