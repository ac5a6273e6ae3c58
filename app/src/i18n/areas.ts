import { common } from './common';
import { errors } from './errors';
import { auth } from './auth';
import { host } from './host';
import { invitations } from './invitations';
import { settings } from './settings';
import { notifications } from './notifications';
import { homeScreen } from './homeScreen';
import { chats } from './chats';
import { groups } from './groups';
import { tidying } from './tidying';
import { search } from './search';
import { conversation } from './conversation';
import { media } from './media';
import { circle } from './circle';
import { connect } from './connect';
import { linking } from './linking';
import { wishes } from './wishes';
import { goals } from './goals';
import { groupRules } from './groupRules';
import { keeping } from './keeping';
import { polls } from './polls';
import { sealing } from './sealing';
import { wallet } from './wallet';

export const areas = {
  common,
  errors,
  auth,
  settings,
  notifications,
  homeScreen,
  chats,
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
