import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import type { PickedFile } from '../../services/device/pickedFile';
import { observable } from '../../utils/observable';

const waiting = observable<{ chatId: string; files: PickedFile[] } | null>(
  null,
);

/** They wait until that chat is in front. */
export const offerInChat = (chatId: string, files: PickedFile[]): void =>
  waiting.set(() => ({ chatId, files }));

/** Takes the files that another app shared into this chat. */
export function useSharedFiles(
  chatId: string,
  take: (files: PickedFile[]) => void,
): void {
  useFocusEffect(
    useCallback(() => {
      const look = () => {
        const offer = waiting.get();
        if (offer?.chatId !== chatId) return;
        waiting.set(() => null);
        take(offer.files);
      };
      look();
      return waiting.subscribe(look);
    }, [chatId, take]),
  );
}
