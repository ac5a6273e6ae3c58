import type { Message } from '@kith/protocol';
import { useEffect, useState } from 'react';
import { selectThread } from '../../redux/features/messages/messageSelectors';
import { voiceNotes } from '../../services/media/voiceNotes';
import { useAppStore } from '../redux';
import { useCurrentMessages } from '../useCurrentMessages';

const isPlaying = ({ attachments }: Message): boolean =>
  attachments.some(({ url }) => voiceNotes.stateOf(url).playing);

/** Stops a chat's voice note when its message goes, even if it has scrolled away. */
export function useStopGoneNote(chatId: string): void {
  const store = useAppStore();
  const [playing, setPlaying] = useState<Message>();
  useEffect(
    () =>
      voiceNotes.subscribe(() => {
        const { messages } = selectThread(store.getState(), chatId);
        setPlaying(held =>
          held && isPlaying(held) ? held : messages.find(isPlaying),
        );
      }),
    [store, chatId],
  );
  const [current] = useCurrentMessages(playing ? [playing] : []);
  useEffect(() => {
    if (playing && !current && isPlaying(playing)) voiceNotes.pause();
  }, [playing, current]);
}
