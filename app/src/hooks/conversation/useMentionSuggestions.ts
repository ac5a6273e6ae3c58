import type { Member } from '@kith/protocol';
import { useState } from 'react';
import {
  completeMention,
  mentionQueryAt,
  nameMatches,
  type Writing,
} from '../../utils/conversation/mentions';
import { useNameOf } from '../circle/useShownName';
import { useMembers } from '../groups/useMembers';
import { useThreadScope } from './useThreadScope';

const OFFERED = 5;

export interface MentionPicking {
  offered: { member: Member; name: string }[];
  /** The one that Enter takes. */
  active: number;
  pick(member: Member): void;
  /** Answers whether the picker used the key. */
  press(key: string): boolean;
}

export function useMentionSuggestions(
  chatId: string,
  writing: Writing,
  caret: number,
  onPicked: (writing: Writing & { caret: number }) => void,
): MentionPicking {
  const { group, myId } = useThreadScope();
  // Fetched with the first key, which is in time for an @ and not in the way of opening.
  const { members } = useMembers(group && writing.text ? chatId : undefined);
  const nameOf = useNameOf();
  const [steering, setSteering] = useState({
    text: '',
    step: 0,
    dismissed: false,
  });
  const { step, dismissed } =
    steering.text === writing.text ? steering : { step: 0, dismissed: false };
  const query = group && !dismissed ? mentionQueryAt(writing, caret) : null;

  const offered = query
    ? members
        .filter(({ id, displayName }) => id !== myId && displayName)
        .map(member => ({ member, name: nameOf(member.id, member) }))
        .filter(({ member, name }) =>
          nameMatches(`${name} ${member.displayName}`, query.query),
        )
        .slice(0, OFFERED)
    : [];
  const active = step % (offered.length || 1);

  // The text gets their own name, as the one in an address book is private.
  function pick({ id, displayName }: Member): void {
    if (query) {
      onPicked(
        completeMention(writing, query, { id, name: displayName ?? '' }),
      );
    }
  }

  function press(key: string): boolean {
    const chosen = offered[active];
    if (!chosen) return false;
    const steer = (by: number, dismiss = false): void =>
      setSteering({
        text: writing.text,
        step: active + by,
        dismissed: dismiss,
      });
    if (key === 'Enter' || key === 'Tab') pick(chosen.member);
    else if (key === 'ArrowDown') steer(1);
    else if (key === 'ArrowUp') steer(offered.length - 1);
    else if (key === 'Escape') steer(0, true);
    else return false;
    return true;
  }

  return { offered, active, pick, press };
}
