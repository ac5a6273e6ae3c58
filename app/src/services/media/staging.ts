import { UPLOAD_BYTES } from '@kith/protocol';
import { observable } from '../../utils/observable';
import type { Prepared, Quality } from '../device/prepare/prepared';
import { prepareMedia } from '../device/prepare/prepareMedia';
import { reportIfFault } from '../failure';
import type { LocalAttachment } from '../uploadTypes';
import { HeadStart, type Uplink } from './headStart';
import {
  type Chosen,
  describePick,
  dropKept,
  keepPicks,
  releasePicks,
} from './keepPicks';

/** One pick for the next message. */
export interface Staged {
  id: number;
  source: Chosen;
  /** Null until it is ready to go. */
  prepared: Prepared | null;
  /** Of preparing it, from 0 to 1. */
  progress: number;
}

interface PickJob {
  stop: AbortController;
  prepared: Promise<Prepared | null>;
  headStart?: HeadStart;
  /** Its upload belongs to the outbox. */
  sent?: boolean;
}

const untouched = (file: Chosen): Prepared => ({
  file,
  stripped: false,
  thumbnail: null,
});

/** What goes out for a pick. */
export const toSend = (
  source: Chosen,
  { file, thumbnail, ...facts }: Prepared,
): Chosen => ({
  ...file,
  ...facts,
  kind: source.kind,
  onlyCopy: source.onlyCopy,
  // A photo's is used only in a sealed chat, which this may be by the time it goes.
  poster: thumbnail,
});

/** The files that preparing made. */
export const madeFor = (source: Chosen, prepared: Prepared | null) =>
  [prepared?.file ?? [], prepared?.thumbnail ?? []]
    .flat()
    .filter(({ uri }) => uri !== source.uri);

export const isTooLarge = ({
  source,
  prepared,
}: Pick<Staged, 'source' | 'prepared'>): boolean =>
  prepared !== null && prepared.file.size > UPLOAD_BYTES[source.kind];

/**
 * The picks for a message. While its caption is typed, photos and videos are
 * prepared and uploaded, each one at a time. A file leaves only once it is sent.
 */
export class Staging {
  readonly picks = observable<Staged[]>([]);
  private readonly jobs = new Map<number, PickJob>();
  private preparing: Promise<unknown> = Promise.resolve();
  private uploading: Promise<unknown> = Promise.resolve();
  private sending: Promise<unknown> = Promise.resolve();
  private lastId = 0;

  constructor(
    private readonly uplink: Uplink,
    private quality: Quality,
    /** Whether the server may see them. */
    private readonly mayUpload: () => boolean,
  ) {}

  add(sources: Chosen[]): void {
    const added = sources.map(source => ({
      id: ++this.lastId,
      source,
      prepared: source.kind === 'file' ? untouched(source) : null,
      progress: 0,
    }));
    this.picks.set(all => [...all, ...added]);
    for (const pick of added) this.begin(pick);
  }

  setQuality(quality: Quality): void {
    if (quality === this.quality) return;
    this.quality = quality;
    for (const pick of this.picks.get()) {
      if (!this.jobs.has(pick.id)) continue;
      void this.end(pick);
      this.update(pick.id, { prepared: null, progress: 0 });
      this.begin(pick);
    }
  }

  remove(picks: Staged[]): void {
    const ids = new Set(picks.map(({ id }) => id));
    const leaving = this.picks.get().filter(({ id }) => ids.has(id));
    this.picks.set(all => all.filter(({ id }) => !ids.has(id)));
    for (const pick of leaving) {
      void this.end(pick).then(() => releasePicks([pick.source]));
    }
  }

  /** Resolves once every pick is prepared or removed. */
  async ready(): Promise<void> {
    await new Promise<void>(resolve => {
      const check = () => {
        if (this.picks.get().some(({ prepared }) => !prepared)) return;
        unsubscribe();
        resolve();
      };
      const unsubscribe = this.picks.subscribe(check);
      check();
    });
  }

  /** Copies the prepared picks to the outbox for `queue`. They stay here if that fails. */
  send(queue: (files: LocalAttachment[]) => Promise<void>): Promise<void> {
    const sent = this.handOver(this.picks.get(), queue);
    this.sending = Promise.allSettled([sent]);
    return sent;
  }

  private async handOver(
    picks: Staged[],
    queue: (files: LocalAttachment[]) => Promise<void>,
  ): Promise<void> {
    const jobs = picks.map(({ id }) => this.jobs.get(id));
    const kept = await keepPicks(
      picks.map(one => toSend(one.source, one.prepared!)),
    );
    try {
      await queue(
        kept.map((file, at) => ({
          ...file,
          ...jobs[at]?.headStart?.handOver(file.key),
        })),
      );
    } catch (error) {
      await dropKept(kept);
      throw error;
    }
    for (const job of jobs) if (job) job.sent = true;
    this.remove(picks);
  }

  private update(id: number, change: Partial<Staged>) {
    this.picks.set(all =>
      all.map(one => (one.id === id ? { ...one, ...change } : one)),
    );
  }

  private begin({ id, source }: Staged) {
    const { kind } = source;
    if (kind !== 'photo' && kind !== 'video') return;
    const stop = new AbortController();
    const { signal } = stop;
    let shown = 0;
    const onProgress = (fraction: number) => {
      const progress = Math.floor(fraction * 100) / 100;
      if (progress > shown && !signal.aborted) {
        this.update(id, { progress: (shown = progress) });
      }
    };
    const prepare = async () => {
      if (signal.aborted) return null;
      const how = { quality: this.quality, signal, onProgress };
      const prepared = await prepareMedia(source, kind, how).catch(error => {
        if (!signal.aborted) reportIfFault(error);
        // The server strips it then.
        return untouched(source);
      });
      if (signal.aborted) return prepared;
      if (this.mayUpload() && !isTooLarge({ source, prepared })) {
        const file = describePick(toSend(source, prepared));
        // By its turn the chat may have been sealed.
        const turn = this.uploading.then(
          () => this.mayUpload() || job.headStart?.cancel(),
        );
        job.headStart = new HeadStart(this.uplink, file, turn);
        this.uploading = job.headStart.ended;
      }
      this.update(id, { prepared });
      return prepared;
    };
    const job: PickJob = { stop, prepared: this.preparing.then(prepare) };
    this.preparing = job.prepared;
    this.jobs.set(id, job);
  }

  /** Resolves once nothing reads the pick's files, and those made from it are released. */
  private async end({ id, source }: Staged) {
    const job = this.jobs.get(id);
    this.jobs.delete(id);
    job?.stop.abort();
    // The sheet can be closed while its picks are being copied to the outbox.
    await this.sending;
    if (!job?.sent) job?.headStart?.cancel();
    await job?.headStart?.ended;
    releasePicks(madeFor(source, (await job?.prepared) ?? null));
  }
}
