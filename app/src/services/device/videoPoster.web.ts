import { holdBlob } from './browser/heldBlobs';
import { reaches, videoElement } from './browser/measure';
import type * as Phone from './videoPoster';

const LONGEST_SIDE = 640;

export const videoPoster: typeof Phone.videoPoster = async ({ uri }) => {
  const video = videoElement(uri);
  if (!(await reaches(video, 'loadedmetadata'))) return null;
  const { videoWidth, videoHeight } = video;
  // The very first frame is often black.
  video.currentTime = Math.min(0.1, video.duration / 2);
  if (!videoWidth || !(await reaches(video, 'seeked'))) return null;

  const scale = Math.min(1, LONGEST_SIDE / Math.max(videoWidth, videoHeight));
  const width = Math.ceil(videoWidth * scale);
  const height = Math.ceil(videoHeight * scale);
  const canvas = Object.assign(document.createElement('canvas'), {
    width,
    height,
  });
  canvas.getContext('2d')?.drawImage(video, 0, 0, width, height);
  const jpeg = await new Promise<Blob | null>(resolve =>
    canvas.toBlob(resolve, 'image/jpeg', 0.8),
  );
  return jpeg && { ...holdBlob(jpeg, 'poster.jpg'), width, height };
};
