import { auth } from './auth';
import { chats } from './chats';
import { circle } from './circle';
import { common } from './common';
import { connect } from './connect';
import { conversation } from './conversation';
import { errors } from './errors';
import { goals } from './goals';
import { groupRules } from './groupRules';
import { groups } from './groups';
import { homeScreen } from './homeScreen';
import { host } from './host';
import { invitations } from './invitations';
import { keeping } from './keeping';
import { linking } from './linking';
import { media } from './media';
import { notices } from './notices';
import { notifications } from './notifications';
import { polls } from './polls';
import { sealing } from './sealing';
import { search } from './search';
import { settings } from './settings';
import { tidying } from './tidying';
import { wallet } from './wallet';
import { wishes } from './wishes';

export const areas = {
  common,
  errors,
  auth,
  settings,
  notifications,
  homeScreen,
  chats,
  notices,
  groups,
  search,
  tidying,
  conversation,
  media,
  circle,
  connect,
  linking,
  wishes,
  goals,
  wallet,
  groupRules,
  keeping,
  polls,
  invitations,
  host,
  sealing,
};

export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

export type Words = { [A in keyof typeof areas]: (typeof areas)[A]['en'] };

export const wordsIn = (language: Language): object =>
  Object.fromEntries(
    Object.entries(areas).map(([name, area]) => [name, area[language]]),
  );
