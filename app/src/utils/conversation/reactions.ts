import type { Reaction } from '@kith/protocol';

export interface ReactionCount {
  emoji: string;
  count: number;
}

/** The most used first; a tie keeps the order of first use. */
export function countReactions(
  reactions: readonly Reaction[],
): ReactionCount[] {
  const counts = new Map<string, number>();
  for (const { emoji } of reactions) {
    counts.set(emoji, (counts.get(emoji) ?? 0) + 1);
  }
  return [...counts]
    .map(([emoji, count]) => ({ emoji, count }))
    .sort((a, b) => b.count - a.count);
}

export const reactionOf = (
  reactions: readonly Reaction[],
  userId: string,
): string | null =>
  reactions.find(reaction => reaction.userId === userId)?.emoji ?? null;
