import { type Attachment, routes } from '@kith/protocol';
import { pickedBytes } from '../device/pickedBytes';
import type { Http } from '../http';
import { inBackground } from '../scheduling';
import type { LocalAttachment, UploadContext, Uploader } from '../uploadTypes';

export interface Uplink {
  http: Http;
  upload: Uploader;
}

/** Unless the outbox comes for it by then, it is busy with other work, or another tab sends. */
const TAKE_OVER_MS = 5000;

/** By the file's key in the outbox. */
const offered = new Map<string, HeadStart>();

/** The upload of a picked file, begun before its message is sent. */
export class HeadStart {
  /** Resolves once it reads the picked file no more. */
  readonly ended: Promise<unknown>;
  private readonly stop = new AbortController();
  private result?: Promise<Attachment>;
  private running = false;
  private known: Pick<LocalAttachment, 'uploadedId' | 'resumeUrl'> = {};
  private fraction = 0;
  private outbox?: UploadContext;

  /** The keys of `file` are addresses of picked files. It starts after `turn`. */
  constructor(
    private readonly uplink: Uplink,
    file: LocalAttachment,
    turn: Promise<unknown>,
  ) {
    this.ended = turn.then(async () => {
      if (this.stop.signal.aborted) return;
      this.running = true;
      this.result = this.upload(file);
      // The outbox tries again, and shows what goes wrong then.
      await this.result.catch(() => (this.running = false));
    });
  }

  private async upload(file: LocalAttachment): Promise<Attachment> {
    const { http, upload } = this.uplink;
    const item = await upload(file, {
      http,
      files: pickedBytes,
      signal: this.stop.signal,
      onProgress: fraction => {
        this.fraction = fraction;
        this.outbox?.onProgress(fraction);
      },
      onResumeUrl: resumeUrl => {
        this.known = { resumeUrl };
        this.outbox?.onResumeUrl(resumeUrl);
      },
    });
    this.running = false;
    this.known = { uploadedId: item.id };
    if (this.stop.signal.aborted) this.cancel();
    return item;
  }

  /** Answers what the outbox should note. An upload under way goes on, for the outbox to take over. */
  handOver(key: string): Partial<LocalAttachment> {
    if (this.running) {
      offered.set(key, this);
      setTimeout(() => offered.delete(key) && this.cancel(), TAKE_OVER_MS);
      return {};
    }
    if (!this.known.uploadedId) this.stop.abort();
    return this.known;
  }

  /** The upload that was handed over for this file, if there is one. */
  static takeOver(
    key: string,
    outbox: UploadContext,
  ): Promise<Attachment> | undefined {
    const begun = offered.get(key);
    if (!begun) return undefined;
    offered.delete(key);
    begun.outbox = outbox;
    outbox.onProgress(begun.fraction);
    if (begun.known.resumeUrl) outbox.onResumeUrl(begun.known.resumeUrl);
    outbox.signal.addEventListener(
      'abort',
      () => begun.running && begun.stop.abort(),
    );
    return begun.result;
  }

  /** Stops it, and deletes what the server has of it. */
  cancel(): void {
    const id = this.known.uploadedId;
    this.stop.abort();
    this.known = {};
    if (id) {
      inBackground(
        this.uplink.http.call(routes.discardUpload, { params: { id } }),
      );
    }
  }
}
