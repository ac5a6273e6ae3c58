import type { Attachment } from '@kith/protocol';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslate } from '../../context/LanguageContext';
import { viewed, type Viewing } from '../../redux/features/media/viewerSlice';
import { toast } from '../prompts';
import { useAppDispatch } from '../redux';
import { useCurrentMessages } from '../useCurrentMessages';
import { useSteady } from '../useSteady';

export interface Pictures {
  items: Attachment[];
  /** The one to begin at. */
  index: number;
  onShow(index: number): void;
}

/** The pictures whose messages still stand. If the one on screen goes, the viewer closes. */
export function useViewing({ pictures, index }: Viewing): Pictures | null {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const messages = useCurrentMessages(
    useMemo(() => pictures.flatMap(one => one.message ?? []), [pictures]),
  );
  const left = useMemo(() => {
    const ids = new Set(messages.map(message => message.id));
    return pictures.filter(({ message }) => !message || ids.has(message.id));
  }, [pictures, messages]);
  const items = useMemo(() => left.map(one => one.item), [left]);

  const onScreen = useRef(pictures[index]);
  const onShow = useSteady((at: number) => void (onScreen.current = left[at]));
  const at = left.findIndex(one => one === onScreen.current);
  const gone = at < 0;
  useEffect(() => {
    if (!gone) return;
    dispatch(viewed(null));
    toast(t('conversation.unavailable'));
  }, [gone, dispatch, t]);
  return gone ? null : { items, index: at, onShow };
}
