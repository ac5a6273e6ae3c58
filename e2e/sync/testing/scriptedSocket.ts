import { messageIdOf } from '@kith/protocol';
import type {
  OpenSocket,
  SocketHandlers,
} from '../../../app/src/services/socket';

type Reply = 'sent' | 'silence' | 'hang up' | 'retry' | { refuse: string };

/** A socket with no server behind it. It answers each send with its script's next line. */
export class ScriptedSocket {
  readonly sends: any[] = [];
  /** Once the script has run out, every send is stored. */
  script: (send: any) => Reply | undefined = () => undefined;
  private seq = 0;

  constructor(private readonly senderId: string) {}

  replay(...replies: Reply[]) {
    this.script = () => replies.shift();
  }

  get texts() {
    return this.sends.map(send => send.text);
  }

  readonly open: OpenSocket = (_address, _token, handlers) => {
    let closed = false;
    const later = (step: () => void) => setImmediate(() => closed || step());
    later(handlers.opened);
    return {
      emit: (event, payload) => {
        if (event === 'message.send') {
          later(() => this.answer(payload, handlers));
        }
        if (event === 'heartbeat') {
          later(() => handlers.received('heartbeat', {}));
        }
      },
      close: () => void (closed = true),
    };
  };

  private answer(send: any, { received, closed }: SocketHandlers) {
    this.sends.push(send);
    const reply = this.script(send) ?? 'sent';
    const ack = (fields: object) =>
      received('message.ack', { clientId: send.clientId, ...fields });
    if (reply === 'hang up') closed();
    else if (reply === 'sent') {
      ack({ status: 'sent', message: this.store(send) });
    } else if (reply === 'retry') {
      const error = { code: 'rate_limited', message: 'Too many attempts' };
      ack({ status: 'retry', retryAfter: 1, error });
    } else if (reply !== 'silence') {
      ack({ status: 'failed', error: { code: reply.refuse, message: 'No' } });
    }
  }

  private store({ chatId, clientId, text }: any) {
    const seq = ++this.seq;
    return {
      ...{
        id: messageIdOf(chatId, seq),
        chatId,
        seq,
        rev: seq,
        clientId,
        text,
      },
      ...{ senderId: this.senderId, attachments: [], reactions: [] },
      ...{ quotedMessageId: null, wishId: null },
      createdAt: new Date().toISOString(),
    };
  }
}
