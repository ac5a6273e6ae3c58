// A poll's result follows from its votes alone, so whoever can read them can count them.
import type { Chat } from '../api/chats';
import type { Message } from '../api/messages';
import type { NewPoll, Poll } from '../api/polls';
import type { ErrorCode } from '../errors';

export interface Vote {
  userId: string;
  options: number[];
}

export const withoutVotes = ({
  question,
  options,
  multiple = false,
}: NewPoll | Poll): Required<NewPoll> => ({
  question,
  options: options.map(one => (typeof one === 'string' ? one : one.text)),
  multiple,
});

/** Why these options are no answer to the poll. */
export function choiceProblem(
  poll: NewPoll | Poll,
  options: number[],
): ErrorCode | null {
  if (options.some(index => poll.options[index] === undefined)) {
    return 'no_such_option';
  }
  return options.length > 1 && !poll.multiple ? 'one_choice_only' : null;
}

/** Each voter's last vote counts, unless it is no answer to the poll. Voters stand in the order of their ids. */
export function tally(
  poll: NewPoll | Poll,
  votes: readonly Vote[],
  closed = false,
): Poll {
  const asked = withoutVotes(poll);
  const choices = new Map(votes.map(one => [one.userId, one.options]));
  const counted = [...choices]
    .filter(([, options]) => !choiceProblem(asked, options))
    .sort(([a], [b]) => (a < b ? -1 : 1));
  const options = asked.options.map((text, index) => ({
    text,
    voterIds: counted
      .filter(([, chosen]) => chosen.includes(index))
      .map(([userId]) => userId),
  }));
  return { ...asked, options, closed };
}

export const choiceOf = (poll: Poll, userId: string): number[] =>
  poll.options.flatMap(({ voterIds }, index) =>
    voterIds.includes(userId) ? index : [],
  );

export const votersOf = (poll: Poll): string[] => [
  ...new Set(poll.options.flatMap(one => one.voterIds)),
];

/** The result once this vote has taken the place of its voter's last. */
export function withVote(poll: Poll, vote: Vote): Poll {
  if (poll.closed) return poll;
  const votes = votersOf(poll).map(userId => ({
    userId,
    options: choiceOf(poll, userId),
  }));
  return tally(poll, [...votes, vote]);
}

/** A poll's message has this as its text: for search, for copying, and for apps that know no polls. */
export function pollText(poll: NewPoll | Poll): string {
  const { question, options } = withoutVotes(poll);
  return [`📊 ${question}`, ...options.map(text => `• ${text}`)].join('\n');
}

export const mayClosePoll = (
  message: Pick<Message, 'senderId'>,
  userId: string,
  chat: Pick<Chat, 'role'>,
): boolean => message.senderId === userId || chat.role === 'admin';
