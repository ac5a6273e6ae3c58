import { AT_ONCE, type Rate } from '@kith/protocol';
import { Turns } from './turns';

/** Enough to keep PostgreSQL's links busy, and few for a message to wait behind. */
const WORK_OF_ALL = 32;
const WORK_OF_ONE = 4;
const ARRIVALS = 8;
/** All devices may come from one address, that of a proxy. */
const ARRIVALS_WAITING = 20_000;

/** What one user can take of this server. Each server of several counts alone. */
export interface Shares {
  /** New sockets and checks of tokens, by network address, so that a crowd that arrives at once holds up no message. */
  arrivals: Turns;
  /** Calls from their headers to the end of their answer, which hold memory. */
  calls: Turns;
  /** The same for uploads and downloads, which may last long. */
  transfers: Turns;
  /** Work on the main thread and the database. A turn of it never waits for a client. */
  work: Turns;
  /** The same for calls that wait for the SMS gateway or the mail server, which may hang. */
  codes: Turns;
  /** The app's files, other pages and 404s, by network address. */
  pages: Turns;
}

export function openShares(time: Rate): Shares {
  const { calls, transfers, waiting } = AT_ONCE;
  const work = { each: WORK_OF_ONE, total: WORK_OF_ALL, waiting, time };
  return {
    arrivals: new Turns({
      each: ARRIVALS,
      total: ARRIVALS,
      waiting: ARRIVALS_WAITING,
    }),
    calls: new Turns({ each: calls, waiting }),
    transfers: new Turns({ each: transfers, waiting }),
    work: new Turns(work),
    codes: new Turns(work),
    pages: new Turns(work),
  };
}
