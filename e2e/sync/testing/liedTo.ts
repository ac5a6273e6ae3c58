import { onTestFinished } from 'vitest';
import { Liar } from './liar';
import type { useSealedWorld } from './sealed';

export const headOn = (phone, chat) =>
  phone.state.sealing.keyrings[chat.id].head;

/** A sealed group, with Ben's phone behind a proxy that lies as it is told. */
export async function lieToBen(world: ReturnType<typeof useSealedWorld>) {
  const group = await world.sealedGroup();
  const { bens, chat } = group;
  const liar = await Liar.before(world.server.url);
  onTestFinished(() => liar.close());
  const sends = [];
  bens.losesIncoming = (_, payload) => Boolean(liar.alter(payload));
  bens.losesOutgoing = (event, payload) =>
    event === 'message.send' && !sends.push(payload);
  bens.wire.leadTo(liar.url);
  await bens.restart();
  await bens.synced();
  await bens.open(chat);
  return {
    ...group,
    liar,
    sends,
    rostersMade: () => liar.heard.flatMap(body => body.roster ?? []),
    fetchKeys: async (phone = bens) =>
      (await phone.engine.live.sealing.sealer()).keyrings.refresh(chat.id),
    /** Adds a roster to the end of the chain. */
    showRoster(entry, members?) {
      liar.lie = keys => {
        if (!keys.rosters) return;
        keys.rosters.push(entry);
        Object.assign(
          keys,
          { headId: entry.roster.id, headIsCurrent: true },
          members && { members },
        );
      };
    },
  };
}
