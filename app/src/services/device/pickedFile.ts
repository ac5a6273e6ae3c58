/** A file that the user chose or recorded. It is temporary until it is kept. */
export interface PickedFile {
  /** Picture, VideoPlayer and playVoice all accept it. */
  uri: string;
  name: string;
  /** As the device labels it, which may be wrong. */
  mime: string;
  size: number;
  width?: number;
  height?: number;
  durationMs?: number;
}

export const UNKNOWN_MIME = 'application/octet-stream';
