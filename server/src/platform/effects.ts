import type { ServerEvents } from '@kith/protocol';
import type { Logger } from 'pino';
import type { EventText } from './eventText';

/** What follows from a commit, as plain data that can pass between threads. */
export type Effect =
  | {
      kind: 'emit';
      userIds: string[];
      event: keyof ServerEvents;
      payload: EventText;
      /** The id of a socket or of a sign-in. */
      except?: string;
    }
  | { kind: 'posted'; chatIds: string[] }
  | { kind: 'voted'; messageId: string; rev: number }
  | { kind: 'codeSent'; phone: string; code: string }
  | { kind: 'sessionsEnded'; sessionIds: string[] }
  | { kind: 'blobsDiscarded'; keys: string[] };

type Kind = Effect['kind'];
type Handler<K extends Kind> = (effect: Effect & { kind: K }) => unknown;

/** The one place where effects are carried out. */
export class Effects {
  private readonly handlers = new Map<Kind, Handler<never>[]>();

  constructor(private readonly log: Logger) {}

  on<K extends Kind>(kind: K, handler: Handler<K>): void {
    this.handlers.set(kind, [...(this.handlers.get(kind) ?? []), handler]);
  }

  /** Starts them in order. The data is stored by then, so one that fails is logged and stops no other. */
  carryOut(effects: readonly Effect[]): void {
    for (const effect of effects) {
      const report = (err: unknown): void =>
        this.log.error({ err, effect: effect.kind }, 'An effect failed');
      for (const handler of this.handlers.get(effect.kind) ?? []) {
        try {
          const result = handler(effect as never);
          if (result instanceof Promise) result.catch(report);
        } catch (err) {
          report(err);
        }
      }
    }
  }
}
