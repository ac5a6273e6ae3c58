/** A file that the user chose or recorded. It lasts until `releasePicked`. */
export interface PickedFile {
  /** Picture and playVoice accept it. */
  uri: string;
  name: string;
  /** As the device labels it, which may be wrong. */
  mime: string;
  size: number;
  durationMs?: number;
}

export const UNKNOWN_MIME = 'application/octet-stream';
