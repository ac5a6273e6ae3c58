import { holdBlob } from './browser/heldBlobs';
import { reaches, withVideo } from './browser/withVideo';
import type * as Phone from './videoPoster';

const LONGEST_SIDE = 640;

async function frameOf(video: HTMLVideoElement): Promise<Blob | null> {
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
  return new Promise(resolve => canvas.toBlob(resolve, 'image/jpeg', 0.8));
}

export const videoPoster: typeof Phone.videoPoster = async ({ uri }) => {
  const jpeg = await withVideo(uri, frameOf).catch(() => null);
  return jpeg ? holdBlob(jpeg, 'poster.jpg') : null;
};
