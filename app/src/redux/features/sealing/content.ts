// What an envelope holds. Another member wrote it, so it is checked like any outside input.
import {
  type Attachment,
  AttachmentKind,
  Choice,
  Count,
  contentProblem,
  Id,
  isOneEmoji,
  kindFieldsOf,
  LIMITS,
  mediaUrl,
  Mentions,
  type Message,
  NewPoll,
  ownTextOf,
  storableFileName,
} from '@kith/protocol';
import * as v from 'valibot';

const Secret = v.object({
  key: v.string(),
  digests: v.pipe(v.array(v.string()), v.minLength(1)),
});

const Side = v.pipe(Count, v.minValue(1));

/** An attachment as its sender describes it. `id` names the encrypted upload. */
const EnvelopeFile = v.object({
  id: Id,
  kind: AttachmentKind,
  fileName: v.pipe(v.string(), v.maxLength(1000)),
  sizeBytes: Count,
  mime: v.pipe(v.string(), v.regex(/^[\w.+-]+\/[\w.+-]+$/)),
  width: v.optional(Side),
  height: v.optional(Side),
  durationMs: v.optional(Count),
  placeholder: v.optional(
    v.pipe(
      v.string(),
      v.regex(/^data:image\/(jpeg|png|webp);base64,[\w+/=]+$/),
    ),
  ),
  secret: Secret,
  thumbnail: v.optional(v.object({ id: Id, secret: Secret })),
});
export type EnvelopeFile = v.InferOutput<typeof EnvelopeFile>;

export const SealedContent = v.pipe(
  v.object({
    text: v.nullable(v.string()),
    mentions: v.optional(Mentions),
    attachments: v.pipe(
      v.array(EnvelopeFile),
      v.maxLength(LIMITS.attachmentsPerMessage),
    ),
    quotedMessageId: v.nullable(Id),
    forwarded: v.optional(v.literal(true)),
    wishId: v.nullable(Id),
    poll: v.optional(NewPoll),
  }),
  v.check(content => !contentProblem(content)),
);
export type SealedContent = v.InferOutput<typeof SealedContent>;

/** The content of each kind of mark. */
export const MARKS = {
  reaction: v.nullable(v.pipe(v.string(), v.check(isOneEmoji))),
  vote: Choice,
  close: v.literal(true),
};

export const attachmentOf = (file: EnvelopeFile): Attachment => ({
  ...file,
  fileName: storableFileName(file.fileName),
  url: mediaUrl(file.id),
  ...(file.thumbnail && { thumbnailUrl: mediaUrl(file.thumbnail.id) }),
});

export const sealedFileOf = (item: Attachment): EnvelopeFile =>
  v.parse(EnvelopeFile, item);

/** The way back from an opened message, for an edit. */
export const contentOf = (message: Message): SealedContent =>
  v.parse(SealedContent, {
    ...message,
    ...kindFieldsOf(message),
    text: ownTextOf(message),
  });
