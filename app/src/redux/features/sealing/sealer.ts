import {
  type MarkPurpose,
  type Mention,
  type Message,
  messageIdOf,
  parseMessageId,
  type SealedChange,
  type SealedSend,
} from '@kith/protocol';
import { sealEnvelope } from '../../../crypto';
import {
  FailureError,
  isRetryable,
  toFailure,
} from '../../../services/failure';
import type { SyncContext } from '../../context';
import { contentOf, type SealedContent } from './content';
import { type Glimpse, glimpsesOf } from './glimpses';
import { heldMessages } from './heldMessages';
import { Keyrings } from './keyrings';
import { withMentions } from './mentioning';
import { counterKey, unsealMessage } from './opening';
import { requireOwnKeys } from './ownKeys';
import { RosterChains } from './rosterChains';

export { reconcileKeys } from './ownKeys';

export type Amendment =
  | { purpose: 'message'; text: string; mentions?: Mention[] }
  | { purpose: MarkPurpose; value: unknown };

const mentionedIn = ({ mentions = [] }: SealedContent): string[] => [
  ...new Set(mentions.map(one => one.userId)),
];

/** Seals and opens messages. This and the cryptography are loaded when first needed. */
export class Sealer {
  readonly keyrings: Keyrings;

  constructor(
    /** Its calls answer messages unopened. */
    readonly context: SyncContext,
    vaultIsRead: () => Promise<void>,
  ) {
    this.keyrings = new Keyrings(
      context,
      new RosterChains(context, vaultIsRead),
    );
  }

  /** Only a bad link makes it reject. What does not open becomes a message that says why. */
  async open(
    chatId: string,
    given: Message[],
    { afterLoss = false } = {},
  ): Promise<Message[]> {
    await this.fetchKeysOf(chatId, given);
    const state = this.context.getState();
    const messages = given.map(one => ({
      ...one,
      chatId,
      id: messageIdOf(chatId, one.seq),
      seal: undefined,
    }));
    const known = [
      ...(afterLoss ? [] : heldMessages(state, chatId)),
      ...messages,
    ];
    return Promise.all(
      messages.map(message => unsealMessage(state, message, known)),
    );
  }

  async glimpse(chatId: string, messages: Message[]): Promise<Glimpse[]> {
    await this.fetchKeysOf(chatId, messages);
    const keyring = this.context.getState().sealing.keyrings[chatId];
    return glimpsesOf(keyring?.keys ?? {}, chatId, messages);
  }

  private async fetchKeysOf(chatId: string, messages: Message[]) {
    const keys = this.context.getState().sealing.keyrings[chatId]?.keys;
    const keyIds = messages.flatMap(({ sealed }) =>
      sealed ? [sealed, ...sealed.marks].map(one => one.envelope.keyId) : [],
    );
    if (keys && keyIds.every(id => id in keys)) return;
    await this.keyrings.refresh(chatId).catch((error: unknown) => {
      if (isRetryable(toFailure(error))) throw error;
    });
  }

  async seal(
    chatId: string,
    clientId: string,
    written: SealedContent,
  ): Promise<SealedSend> {
    const { userId } = this.context;
    const key = await this.keyrings.keyForSending(chatId);
    const content = await withMentions(this.context, chatId, written);
    const address = {
      purpose: 'message',
      chatId,
      authorId: userId,
      message: { senderId: userId, clientId },
    } as const;
    return {
      envelope: await sealEnvelope(requireOwnKeys(this.context), key, address, {
        counter: 0,
        content,
      }),
      mentionedIds: mentionedIn(content),
      uploadIds: content.attachments.flatMap(({ id, thumbnail }) =>
        thumbnail ? [id, thumbnail.id] : id,
      ),
    };
  }

  /** Seals an edit, a reaction, a vote or a closing, for a message as it now stands. */
  async amend(message: Message, amendment: Amendment): Promise<SealedChange> {
    const { userId: authorId } = this.context;
    if (!message.seal || message.seal.problem) {
      throw new FailureError('cannot_change');
    }
    const { purpose } = amendment;
    const { chatId } = parseMessageId(message.id);
    const key = await this.keyrings.keyForSending(chatId);
    const counter =
      (message.seal.counters[counterKey(purpose, authorId)] ?? 0) + 1;
    const envelopeOf = (content: unknown) =>
      sealEnvelope(
        requireOwnKeys(this.context),
        key,
        { purpose, chatId, authorId, message },
        { counter, content },
      );
    if (amendment.purpose !== 'message') {
      return {
        purpose: amendment.purpose,
        envelope: await envelopeOf(amendment.value),
      };
    }
    const content = await withMentions(this.context, chatId, {
      ...contentOf(message),
      text: amendment.text || null,
      mentions: amendment.mentions,
    });
    return {
      purpose: 'message',
      envelope: await envelopeOf(content),
      mentionedIds: mentionedIn(content),
    };
  }
}
