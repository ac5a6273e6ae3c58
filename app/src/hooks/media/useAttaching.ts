import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { useTranslate } from '../../context/LanguageContext';
import { errorText } from '../../i18n/errorText';
import {
  newStaging,
  sendChoices,
} from '../../redux/features/media/mediaThunks';
import {
  type Outgoing,
  sendMessage,
} from '../../redux/features/outbox/outboxThunks';
import type { PickedFile } from '../../services/device/pickedFile';
import {
  onFilesOffered,
  pickDocuments,
  pickMedia,
  takePhoto,
  takeVideo,
} from '../../services/device/pickers';
import { type Chosen, releasePicks } from '../../services/media/keepPicks';
import { isTooLarge, type Staged } from '../../services/media/staging';
import {
  isPicture,
  kindOf,
  PICKS_AT_ONCE,
  sortPicks,
} from '../../utils/media/picks';
import { confirm } from '../prompts';
import { useAppDispatch, useAppSelector } from '../redux';
import { useKeepEdits } from '../useKeepEdits';
import { useSteady } from '../useSteady';
import { agreesToSendWhole, pickProblems } from './pickProblems';
import { useSharedFiles } from './useSharedFiles';

const PICKERS = {
  photos: (limit: number) => pickMedia({ kind: 'photo', limit }),
  videos: (limit: number) => pickMedia({ kind: 'video', limit }),
  files: (limit: number) => pickDocuments({ limit }),
  camera: () => takePhoto(),
  film: () => takeVideo(),
};

export type Source = keyof typeof PICKERS;

export interface Attaching {
  /** Whether the sheet is shown. */
  open: boolean;
  picks: Staged[];
  /** What was left out of the last choice, or went wrong with it. */
  problem: string;
  pick(source: Source): Promise<void>;
  remove(pick: Staged): void;
  show(): void;
  /** Asks first if anything is chosen. */
  close(): Promise<void>;
  /** Waits for the picks to be prepared, and takes the message only then. Answers false if nothing was sent. */
  send(message: () => Outgoing): Promise<boolean>;
}

/** With no source, they were pasted, dropped or shared. */
async function agreedOf(
  files: PickedFile[],
  source?: Source,
): Promise<Chosen[]> {
  const onlyCopy = source === 'camera' || source === 'film';
  const all = files.map((file): Chosen => ({
    ...file,
    kind: source === 'files' ? 'file' : kindOf(file),
    onlyCopy,
  }));
  const whole = all.filter(
    one =>
      one.kind === 'file' && (source ? source !== 'files' : isPicture(one)),
  );
  if (
    whole.length === 0 ||
    (await agreesToSendWhole(whole.map(one => one.name)))
  ) {
    return all;
  }
  releasePicks(whole);
  return all.filter(one => !whole.includes(one));
}

/** What has been chosen for the next message. It also takes what is pasted or dropped while its chat is in front. */
export function useAttaching(chatId: string): Attaching {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const [open, setOpen] = useState(false);
  const [problem, setProblem] = useState('');
  const [staging] = useState(() => dispatch(newStaging(chatId)));
  const picks = useSyncExternalStore(
    staging.picks.subscribe,
    staging.picks.get,
  );
  const { quality } = useAppSelector(sendChoices.select);
  useEffect(() => staging.setQuality(quality), [staging, quality]);
  useEffect(() => () => staging.remove(staging.picks.get()), [staging]);

  useKeepEdits(picks.length > 0);

  function reset() {
    setOpen(false);
    setProblem('');
    staging.remove(staging.picks.get());
  }

  const add = useSteady(async (files: PickedFile[], source?: Source) => {
    const offered = await agreedOf(files, source);
    if (offered.length === 0) return;
    const sorted = sortPicks(staging.picks.get().length, offered);
    releasePicks(offered.filter(one => !sorted.taken.includes(one)));
    staging.add(sorted.taken);
    setProblem(pickProblems(sorted));
    setOpen(true);
  });
  useFocusEffect(useCallback(() => onFilesOffered(add), [add]));
  useSharedFiles(chatId, add);

  return {
    open,
    picks,
    problem,
    show: useSteady(() => setOpen(true)),
    pick: useSteady(source =>
      PICKERS[source](PICKS_AT_ONCE - picks.length).then(
        files => add(files, source),
        error => {
          setProblem(errorText(error));
          setOpen(true);
        },
      ),
    ),
    remove(pick) {
      staging.remove([pick]);
      setProblem('');
    },
    async close() {
      const count = staging.picks.get().length;
      const sure =
        count === 0 ||
        (await confirm({
          title: t('media.discardPicks', { count }),
          action: t('common.discard'),
          destructive: true,
        }));
      if (sure) reset();
    },
    async send(message) {
      const asked = staging.picks
        .get()
        .map(({ id }) => id)
        .join();
      await staging.ready();
      const ready = staging.picks.get();
      // What was cancelled or added meanwhile makes it another message.
      const same = ready.map(({ id }) => id).join() === asked;
      if (!same || ready.some(isTooLarge)) return false;
      await staging.send(attachments =>
        dispatch(sendMessage({ ...message(), attachments })),
      );
      reset();
      return true;
    },
  };
}
