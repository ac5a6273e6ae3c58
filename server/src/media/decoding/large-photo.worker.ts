// A process for one picture. Its memory goes back to the system when it ends, as a thread's does not.
import { constants, setPriority } from 'node:os';
import { cleanPhoto } from './photo';
import { type DecodeTask, outcomeOfError } from './task';

setPriority(constants.priority.PRIORITY_BELOW_NORMAL);
const task = JSON.parse(process.argv[2] ?? '') as DecodeTask;
const outcome = await cleanPhoto({ ...task, alone: true }).catch(
  outcomeOfError,
);
// The last line: the decoders print their own complaints.
console.log(`\n${JSON.stringify(outcome)}`);
