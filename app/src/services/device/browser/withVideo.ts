const PATIENCE_MS = 3000;

/** Whether the video reached the event. A missing codec may never answer. */
export function reaches(
  video: HTMLVideoElement,
  event: string,
): Promise<boolean> {
  return new Promise(resolve => {
    video.addEventListener(event, () => resolve(true), { once: true });
    video.addEventListener('error', () => resolve(false), { once: true });
    setTimeout(resolve, PATIENCE_MS, false);
  });
}

/** Lends a video whose size and length are known. Answers nothing if this browser cannot read it. */
export async function withVideo<T>(
  uri: string,
  job: (video: HTMLVideoElement) => T | Promise<T>,
): Promise<T | undefined> {
  const video = Object.assign(document.createElement('video'), {
    muted: true,
    playsInline: true,
    preload: 'metadata',
    src: uri,
  });
  try {
    if (!(await reaches(video, 'loadedmetadata'))) return undefined;
    return await job(video);
  } finally {
    // A page may hold only so many decoders.
    video.removeAttribute('src');
    video.load();
  }
}
