import { useEffect, useState } from 'react';
import { syncBooks } from '../../redux/features/circle/bookThunks';
import { selectIsForeground } from '../../redux/features/connection/connectionSlice';
import {
  addressBook,
  type BookAccess,
} from '../../services/device/addressBook';
import { toastError } from '../prompts';
import { useAppDispatch, useAppSelector } from '../redux';

/** Access is undefined until known, and is checked again on return from the system's settings. */
export function useBookAccess(): { access?: BookAccess; ask(): Promise<void> } {
  const dispatch = useAppDispatch();
  const foreground = useAppSelector(selectIsForeground);
  const [access, setAccess] = useState<BookAccess>();

  useEffect(() => {
    if (foreground) void addressBook.access().then(setAccess);
  }, [foreground]);

  async function askAndMatch() {
    const answer = await addressBook.ask();
    setAccess(answer);
    if (answer === 'granted') await dispatch(syncBooks());
  }
  return { access, ask: () => askAndMatch().catch(toastError) };
}
