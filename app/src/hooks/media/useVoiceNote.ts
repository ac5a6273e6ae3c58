import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { type NoteState, voiceNotes } from '../../services/media/voiceNotes';

/** A sent note plays on without its bubble. One on this device goes with its player, as its file may. */
export function useVoiceNote(uri: string): NoteState {
  useEffect(
    () => (uri.startsWith('/') ? undefined : () => voiceNotes.forget(uri)),
    [uri],
  );
  return useSyncExternalStore(voiceNotes.subscribe, () =>
    voiceNotes.stateOf(uri),
  );
}

/** For a chat's screen: no other has a button to pause a note. */
export function usePauseOnLeaving(chatId: string): void {
  useEffect(() => voiceNotes.pause, [chatId]);
  useFocusEffect(useCallback(() => voiceNotes.pause, []));
}
