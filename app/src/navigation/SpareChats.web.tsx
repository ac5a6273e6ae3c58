import { memo, useEffect, useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import {
  addSpare,
  dropSpare,
  hasSpare,
  newSpare,
  selectBasis,
  type Spare,
  spares,
} from '../hooks/chats/browser/spares';
import { useAppSelector } from '../hooks/redux';
import { useWide } from '../hooks/useWide';
import { selectChatsByActivity } from '../redux/features/chats/chatSelectors';
import { selectIsForeground } from '../redux/features/connection/connectionSlice';
import {
  selectIsChatOpen,
  selectWindow,
} from '../redux/features/messages/messageSelectors';
import { createListSelector } from '../redux/stableList';
import type { RootState } from '../redux/state';
import { SpareChat } from './browser/SpareChat';
import { screens } from './screens';
import type * as Phone from './SpareChats';

/** For each spare, the latest chat's first: how long its chat must be quiet before it is made. */
const QUIET_MS = [100, 1500, 2000];

const selectLatestIds = createListSelector([selectChatsByActivity], chats =>
  chats
    .filter(chat => !chat.request && !chat.archived)
    .slice(0, QUIET_MS.length)
    .map(chat => chat.id),
);

const selectIdsToSpare = (state: RootState): string[] =>
  selectLatestIds(state).filter(
    id => selectWindow(state, id) && !selectIsChatOpen(state, id),
  );

/** Has a spare made for the chat as it stands, and drops it when the chat changes. */
const Upkeep = memo(function Upkeep({
  chatId,
  afterMs,
}: {
  chatId: string;
  /** Null while none is to be made. */
  afterMs: number | null;
}) {
  const basis = useAppSelector(
    state => selectBasis(state, chatId),
    shallowEqual,
  );
  const spare = useMemo(() => newSpare(chatId, basis), [chatId, basis]);
  useEffect(() => () => dropSpare(spare), [spare]);
  useEffect(() => {
    if (afterMs === null) return undefined;
    const timer = setTimeout(addSpare, afterMs, spare);
    return () => clearTimeout(timer);
  }, [spare, afterMs]);
  return null;
});

function useCodeIsLoaded(): boolean {
  const [loaded, setLoaded] = useState(false);
  useEffect(() => {
    // If it does not load, opening a chat tries again and says so.
    const load = () =>
      screens.Conversation!.component.preload!().then(
        () => setLoaded(true),
        () => {},
      );
    // The list is drawn first.
    const timer = setTimeout(load);
    return () => clearTimeout(timer);
  }, []);
  return loaded;
}

function useSpares(): Spare[] {
  const [all, setAll] = useState<Spare[]>([]);
  useEffect(() => {
    // Within a tap's own task, React would run a chat's effects before it is drawn.
    const stop = spares.subscribe(() => setTimeout(() => setAll(spares.get())));
    return () => {
      stop();
      spares.set(() => []);
    };
  }, []);
  return all;
}

/** Answers the spare that was just taken, until its route is on the stack. */
function useArrival(all: Spare[], open: object): Spare | undefined {
  const [entered, setEntered] = useState<Spare[]>([]);
  const last = all.findLast(({ enter }) => enter);
  const due = last && !(last.route.key in open) && !entered.includes(last);
  const arriving = due ? last : undefined;
  useEffect(() => {
    if (!arriving) return;
    arriving.enter!();
    setEntered(now => [
      ...now.filter(one => hasSpare(one.route.key)),
      arriving,
    ]);
  }, [arriving]);
  return arriving;
}

export const SpareChats: typeof Phone.SpareChats = function SpareChats({
  open,
  topKey,
  children,
}) {
  const loaded = useCodeIsLoaded();
  const listShows = useWide() || Object.keys(open).length === 1;
  const wanted = useAppSelector(selectIsForeground) && listShows && loaded;
  const chatIds = useAppSelector(selectIdsToSpare, shallowEqual);

  const all = useSpares();
  const arriving = useArrival(all, open);
  const frontKey = arriving?.route.key ?? topKey;
  const hasLeft = (spare: Spare): boolean =>
    Boolean(spare.enter) && spare !== arriving && !(spare.route.key in open);
  useEffect(() => all.filter(hasLeft).forEach(dropSpare));

  return (
    <>
      <div style={{ display: arriving ? 'none' : 'contents' }}>{children}</div>
      {chatIds.map((chatId, rank) => (
        <Upkeep
          key={chatId}
          chatId={chatId}
          afterMs={wanted ? QUIET_MS[rank]! : null}
        />
      ))}
      {all.map(spare => {
        const { key } = spare.route;
        const { route, navigation } = open[key] ?? {};
        return (
          !hasLeft(spare) && (
            <SpareChat
              key={key}
              covered={key !== frontKey}
              {...{ spare, route, navigation }}
            />
          )
        );
      })}
    </>
  );
};

export const UnlessSpare: typeof Phone.UnlessSpare = function UnlessSpare({
  routeKey,
  children,
}) {
  const [spare] = useState(() => hasSpare(routeKey));
  return !spare && children;
};
