import type { PickedFile } from '../pickedFile';

const PATIENCE_MS = 3000;

/** Whether the element reached the event. A missing codec may never answer. */
export function reaches(element: HTMLElement, event: string): Promise<boolean> {
  return new Promise(resolve => {
    element.addEventListener(event, () => resolve(true), { once: true });
    element.addEventListener('error', () => resolve(false), { once: true });
    setTimeout(resolve, PATIENCE_MS, false);
  });
}

export function videoElement(uri: string): HTMLVideoElement {
  return Object.assign(document.createElement('video'), {
    muted: true,
    playsInline: true,
    preload: 'metadata',
    src: uri,
  });
}

/** Adds the upright size and the length, where this browser can decode them. */
export async function measure(file: PickedFile): Promise<PickedFile> {
  if (file.mime.startsWith('image/')) {
    const image = Object.assign(new Image(), { src: file.uri });
    if (!(await reaches(image, 'load'))) return file;
    return { ...file, width: image.naturalWidth, height: image.naturalHeight };
  }
  if (file.mime.startsWith('video/')) {
    const video = videoElement(file.uri);
    if (!(await reaches(video, 'loadedmetadata'))) return file;
    return {
      ...file,
      width: video.videoWidth || undefined,
      height: video.videoHeight || undefined,
      durationMs: Number.isFinite(video.duration)
        ? Math.round(video.duration * 1000)
        : undefined,
    };
  }
  return file;
}
