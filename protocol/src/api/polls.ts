import * as v from 'valibot';
import { Count, Id, nameText } from '../fields';
import { LIMITS } from '../limits';

export const pollErrors = {
  poll_closed: [409, 'This poll is closed'],
  poll_not_alone: [
    400,
    'A poll is sent by itself, with no text, files or wish',
  ],
  not_a_poll: [400, 'This message is not a poll'],
  no_such_option: [400, 'This poll has no such option'],
  one_choice_only: [400, 'This poll takes one choice'],
  cannot_close: [403, 'Only its author or an admin can close a poll'],
} as const;

export const pollIssueTexts = {
  'invalid.pollOptions': 'A poll has 2 to 12 options',
  'invalid.sameOption': 'Another option says the same',
} as const;

const OptionText = nameText(LIMITS.pollOption);

/** Whether an earlier option reads the same. */
const repeatsOption = (option: string, at: number, all: string[]): boolean =>
  all.length <= LIMITS.pollOptions &&
  all.findIndex(one => one.normalize() === option.normalize()) < at;

/** A poll as its author wrote it. */
export const NewPoll = v.object({
  question: nameText(LIMITS.pollQuestion),
  options: v.pipe(
    v.array(OptionText),
    v.minLength(LIMITS.pollOptionsMinimum, 'invalid.pollOptions'),
    v.maxLength(LIMITS.pollOptions, 'invalid.pollOptions'),
    v.checkItems((...item) => !repeatsOption(...item), 'invalid.sameOption'),
  ),
  multiple: v.optional(v.boolean()),
});
export type NewPoll = v.InferOutput<typeof NewPoll>;

/** A poll with its votes counted. */
export const Poll = v.object({
  question: v.string(),
  options: v.array(v.object({ text: v.string(), voterIds: v.array(Id) })),
  multiple: v.boolean(),
  closed: v.boolean(),
});
export type Poll = v.InferOutput<typeof Poll>;

/** Indexes of options. None takes a vote back. */
export const Choice = v.pipe(
  v.array(Count),
  v.maxLength(LIMITS.pollOptions),
  v.transform(indexes => [...new Set(indexes)].sort((a, b) => a - b)),
);
