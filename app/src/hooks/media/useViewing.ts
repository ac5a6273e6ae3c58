import { type Attachment, type Message, messageIdOf } from '@kith/protocol';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { useTranslate } from '../../context/LanguageContext';
import { usePictureSeqsQuery } from '../../redux/features/media/picturesApi';
import {
  type Shown,
  viewed,
  type Viewing,
} from '../../redux/features/media/viewerSlice';
import {
  selectChangeCount,
  selectCurrent,
  useRecheckMessagesQuery,
} from '../../redux/features/messages/copies';
import { selectConfirmed } from '../../redux/features/messages/messageSelectors';
import { isVisual } from '../../utils/media/picks';
import { toast } from '../prompts';
import { useAppDispatch, useAppSelector } from '../redux';
import { useServerHasLevel } from '../useServerHasLevel';

/** Where a picture stands, whether or not its message is loaded. */
export interface Place {
  key: string;
  messageId: string;
  /** Among the message's pictures. */
  nth: number;
}

export interface Pictures {
  places: Place[];
  /** Of the one on screen. */
  index: number;
  /** False while more may yet be counted. */
  counted: boolean;
  /** Undefined until its message has loaded. */
  itemAt(place: Place): Attachment | undefined;
  /** Why messages could not be loaded. */
  error?: unknown;
  onShow(place: Place): void;
}

/** Messages are loaded for this many pictures at a time: the present lot, and one to either side. */
const LOT = 10;

const placeAt = (messageId: string, nth: number): Place => ({
  key: `${messageId} ${nth}`,
  messageId,
  nth,
});

const placeOf = ({ item, message, messageId }: Shown): Place =>
  placeAt(
    messageId,
    message?.attachments
      .filter(isVisual)
      .findIndex(one => one.id === item.id) ?? 0,
  );

function placesOf(
  seqs: number[],
  { chatId, newestFirst }: NonNullable<Viewing['among']>,
): Place[] {
  const ordered = newestFirst ? [...seqs].reverse() : seqs;
  let nth = 0;
  return ordered.map((seq, at) => {
    nth = ordered[at - 1] === seq ? nth + 1 : 0;
    return placeAt(messageIdOf(chatId, seq), nth);
  });
}

/** These messages as they stand: null for one that is gone, undefined until known. */
function useStanding(
  ids: string[],
  given: Map<string, Message>,
  changeCount: number,
) {
  const uncached = useAppSelector(
    state => ids.filter(id => selectConfirmed(state, id) === undefined),
    shallowEqual,
  );
  const { data, error } = useRecheckMessagesQuery(
    uncached.length > 0 ? { ids: uncached, changeCount } : skipToken,
  );
  const standing = useAppSelector(
    state =>
      Object.fromEntries(
        ids.map(id => {
          const copy =
            data?.[id] ?? given.get(id) ?? selectConfirmed(state, id);
          if (!copy) return [id, data?.[id] === null ? null : copy];
          return [id, selectCurrent(state, [copy], data)[0] ?? null];
        }),
      ),
    shallowEqual,
  );
  return { standing, error };
}

/** The pictures to page through. If the one on screen goes, the viewer closes. */
export function useViewing({
  pictures,
  index,
  among,
}: Viewing): Pictures | null {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const given = useMemo(() => {
    const places = pictures.map(placeOf);
    const messages = pictures.flatMap(({ message }) => message ?? []);
    return {
      places,
      first: messages.slice(0, 1),
      messages: new Map(messages.map(one => [one.id, one])),
      items: new Map(places.map(({ key }, at) => [key, pictures[at]!.item])),
    };
  }, [pictures]);
  const [onScreen, onShow] = useState(given.places[index]!);
  const isOnScreen = ({ key }: Place) => key === onScreen.key;

  const changeCount = useAppSelector(state =>
    selectChangeCount(state, given.first),
  );
  const canCount = useServerHasLevel(2) && among;
  const { data: seqs, isLoading } = usePictureSeqsQuery(
    canCount ? { chatId: among.chatId, changeCount } : skipToken,
  );
  const listed = useMemo(
    () => (seqs && among ? placesOf(seqs, among) : []),
    [seqs, among],
  );
  // The server leaves out a blocked person's, which the user may have unfolded.
  const all = listed.some(isOnScreen) ? listed : given.places;

  const lot = Math.floor(all.findIndex(isOnScreen) / LOT);
  const near = all.slice(Math.max(0, lot - 1) * LOT, (lot + 2) * LOT);
  const ids = given.messages.size > 0 ? near.map(one => one.messageId) : [];
  const { standing, error } = useStanding(
    [...new Set(ids)],
    given.messages,
    changeCount,
  );
  const places = all.filter(({ messageId }) => standing[messageId] !== null);

  const at = places.findIndex(isOnScreen);
  const gone = at < 0;
  useEffect(() => {
    if (!gone) return;
    dispatch(viewed(null));
    toast(t('conversation.unavailable'));
  }, [gone, dispatch, t]);
  if (gone) return null;
  return {
    places,
    index: at,
    counted: !isLoading,
    itemAt: ({ key, messageId, nth }) =>
      given.items.get(key) ??
      standing[messageId]?.attachments.filter(isVisual)[nth],
    error,
    onShow,
  };
}
