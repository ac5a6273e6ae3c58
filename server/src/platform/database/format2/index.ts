import type { AnyDb } from '../tables/define';
import { addConsentColumns } from './consent';
import { cleanBankCards } from './bankCards';
import { addEmails } from './emails';
import { addEntryDates } from './entryDates';
import { addInvitations } from './invitations';
import { addWaitingNumbers } from './waitingNumbers';
import { foldFileNames } from './fileNames';
import { addGroupRules } from './groupRules';
import { addPinnedAndSaved } from './pinnedAndSaved';
import { addPolls } from './polls';
import { addExpiryAndArchive } from './expiry';
import { plainNames } from './plainNames';
import { addConnections } from './connections';
import { addSealing } from './sealing';

/** In order, a file each. A step names its tables itself, and imports no feature. */
const STEPS: ((db: AnyDb) => Promise<void>)[] = [
  plainNames,
  addWaitingNumbers,
  addEntryDates,
  cleanBankCards,
  addConsentColumns,
  addPolls,
  addPinnedAndSaved,
  addGroupRules,
  addConnections,
  foldFileNames,
  addInvitations,
  addEmails,
  addExpiryAndArchive,
  addSealing,
];

export async function toFormat2(db: AnyDb): Promise<void> {
  for (const step of STEPS) await step(db);
}
