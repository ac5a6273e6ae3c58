// The step on the way in: turns what the server says of a sealed chat into messages like any other.
import {
  type Envelope,
  type Message,
  NO_CONTENT,
  parseMessageId,
  type Seal,
  type Sealed,
  tally,
  textOf,
  type Vote,
} from '@kith/protocol';
import * as v from 'valibot';
import { type Address, type Letter, openEnvelope } from '../../../crypto';
import type { RootState } from '../../state';
import { attachmentOf, MARKS, SealedContent } from './content';
import {
  selectIdentities,
  selectKeyCount,
  selectMayHaveWritten,
  selectOwnKeys,
} from './sealingSelectors';

type Problem = NonNullable<Seal['problem']>;

export const counterKey = (
  purpose: Address['purpose'],
  userId: string,
): string => `${purpose} ${userId}`;

async function letterIn(
  state: RootState,
  address: Address,
  envelope: Envelope,
): Promise<Letter | Problem> {
  const keyring = state.sealing.keyrings[address.chatId];
  const key = keyring?.keys[envelope.keyId];
  if (typeof key !== 'string') {
    return selectOwnKeys(state) ? 'no_key' : 'locked';
  }
  if (!selectMayHaveWritten(state, address.chatId, address.authorId)) {
    return 'outsider';
  }
  const identities = selectIdentities(state, address.authorId);
  try {
    const letter = await openEnvelope(key, identities, address, envelope);
    if (letter) {
      return Number.isSafeInteger(letter.counter) ? letter : 'altered';
    }
  } catch {
    return 'altered';
  }
  const present = keyring?.members.find(
    one => one.userId === address.authorId,
  )?.identity;
  return present && !identities.includes(present) ? 'new_keys' : 'altered';
}

/** Without any content: the server's word counts only for where a message stands, and for whether it does. */
const frameOf = ({
  sealed: _,
  seal: __,
  forwarded: ___,
  editedAt: ____,
  ...message
}: Message): Message => ({
  ...message,
  ...NO_CONTENT,
  pinned: message.pinned,
});

async function opened(
  state: RootState,
  message: Message,
  { envelope, marks }: Sealed,
  held: Message | undefined,
): Promise<Message> {
  const { chatId, senderId, clientId } = message;
  const seal: Seal = { counters: { ...held?.seal?.counters } };
  const unreadable = (problem: Problem): Message => ({
    ...frameOf(message),
    kind: 'sealed',
    seal: { ...seal, problem },
  });

  async function read<T>(
    purpose: Address['purpose'],
    authorId: string,
    from: Envelope,
    schema: v.GenericSchema<unknown, T>,
  ) {
    const letter = await letterIn(
      state,
      { purpose, chatId, authorId, message: { senderId, clientId } },
      from,
    );
    if (typeof letter === 'string') {
      seal.keyCount = selectKeyCount(state);
      return letter;
    }
    const key = counterKey(purpose, authorId);
    if (letter.counter < (seal.counters[key] ?? 0)) return 'altered';
    seal.counters[key] = letter.counter;
    const content = v.safeParse(schema, letter.content);
    return content.success
      ? { counter: letter.counter, content: content.output }
      : 'altered';
  }

  const body = await read('message', senderId, envelope, SealedContent);
  if (typeof body === 'string') return unreadable(body);
  const { content } = body;
  const distinct = new Map(
    marks.map(mark => [counterKey(mark.purpose, mark.userId), mark]),
  );
  const letters = await Promise.all(
    [...distinct.values()].map(async ({ userId, purpose, envelope: from }) => {
      const letter = await read<unknown>(
        purpose,
        userId,
        from,
        MARKS[purpose] ?? v.never(),
      );
      return typeof letter === 'string'
        ? []
        : { userId, purpose, value: letter.content };
    }),
  );
  const marked = (purpose: keyof typeof MARKS) =>
    letters.flat().filter(one => one.purpose === purpose && one.value !== null);
  const votes = marked('vote').map(({ userId, value }): Vote => ({
    userId,
    options: value as number[],
  }));
  const quotesHere =
    content.quotedMessageId &&
    parseMessageId(content.quotedMessageId).chatId === chatId;
  return {
    ...frameOf(message),
    ...content,
    text: textOf(content),
    attachments: content.attachments.map(attachmentOf),
    quotedMessageId: quotesHere ? content.quotedMessageId : null,
    reactions: marked('reaction').map(({ userId, value }) => ({
      userId,
      emoji: value as string,
    })),
    kind: content.poll && 'poll',
    poll:
      content.poll && tally(content.poll, votes, marked('close').length > 0),
    ...(body.counter > 0 && {
      editedAt: message.editedAt ?? message.createdAt,
    }),
    seal,
  };
}

/** `known` are other copies at hand. They show up an envelope that is sent twice, or an older one in a newer one's place. */
export async function unsealMessage(
  state: RootState,
  message: Message,
  known: readonly Message[],
): Promise<Message> {
  const { sealed, seq, senderId, clientId } = message;
  const sealedAfter = state.sealing.chats[message.chatId]?.sealedAfter;
  if (message.deleted || (message.notice && !sealed)) return frameOf(message);
  // Without a roster there is no telling where the sealed part begins.
  if (!sealed && seq <= (sealedAfter ?? Infinity)) {
    return { ...message, seal: undefined };
  }
  const isRepeat = known.some(
    one =>
      one.clientId === clientId && one.senderId === senderId && one.seq < seq,
  );
  if (sealed && !isRepeat && !message.notice) {
    // An answer that events have overtaken is rightly older.
    const held = known.find(
      one => one.seal && one.id === message.id && one.rev <= message.rev,
    );
    return opened(state, message, sealed, held);
  }
  return {
    ...frameOf(message),
    notice: undefined,
    kind: 'sealed',
    seal: { counters: {}, problem: 'altered' },
  };
}
