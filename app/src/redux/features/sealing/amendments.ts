// A change to a sealed message becomes a sealed change.
import {
  chatIdFrom,
  type Mention,
  type Message,
  type Route,
  routes,
} from '@kith/protocol';
import { FailureError, toFailure } from '../../../services/failure';
import type { SyncContext } from '../../context';
import { heldMessages } from './heldMessages';
import type { Call } from './membership';
import type { Amendment, Sealer } from './sealer';
import { selectIsSealed } from './sealingSelectors';

interface Body {
  text: string;
  mentions?: Mention[];
  emoji: string | null;
  options: number[];
}

/** What a call would change in a message, if it is one whose body must not reach the server of a sealed chat. */
function amendmentOf(route: Route, given: unknown): Amendment | null {
  const body = given as Body;
  switch (route) {
    case routes.editMessage:
      return { purpose: 'message', text: body.text, mentions: body.mentions };
    case routes.react:
      return { purpose: 'reaction', value: body.emoji };
    case routes.vote:
      return { purpose: 'vote', value: body.options };
    case routes.endPoll:
      return { purpose: 'close', value: true };
    default:
      return null;
  }
}

export async function withAmendment(
  { getState }: SyncContext,
  loadSealer: () => Promise<Sealer>,
  call: Call,
  make: (call: Call) => Promise<unknown>,
): Promise<unknown> {
  const id = call.input?.params?.id;
  const amendment = id && amendmentOf(call.route, call.input?.body);
  if (!amendment || !selectIsSealed(getState(), chatIdFrom(id))) {
    return make(call);
  }
  const amend = async (copy: Message, rev?: number) => {
    const change = await (await loadSealer()).amend(copy, amendment);
    const input = { params: { id }, body: { ...change, rev } };
    return make({ route: routes.changeSealed, input });
  };

  // A counter must pass the last one, which the user's other device may have raised. So the server checks the copy.
  const held = heldMessages(getState(), chatIdFrom(id)).find(
    one => one.id === id && one.seal && !one.seal.problem,
  );
  try {
    if (held) return await amend(held, held.rev);
  } catch (error) {
    if (toFailure(error).code !== 'stale_copy') throw error;
  }
  const { messages } = (await make({
    route: routes.lookUpMessages,
    input: { body: { ids: [id] } },
  })) as { messages: Message[] };
  const message = messages.find(one => one.id === id);
  if (!message) throw new FailureError('message_unavailable');
  // One from before the seal stays as it was, and takes marks in the clear, but no new text.
  const isFromBefore = !message.seal && !message.deleted && !message.notice;
  return isFromBefore && amendment.purpose !== 'message'
    ? make(call)
    : amend(message);
}
