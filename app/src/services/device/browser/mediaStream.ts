import { DeviceError } from '../deviceError';

/** Opens the camera or the microphone, or rejects with a DeviceError. */
export async function openStream(
  constraints: MediaStreamConstraints,
): Promise<MediaStream> {
  try {
    return await navigator.mediaDevices.getUserMedia(constraints);
  } catch (error) {
    const part = constraints.video ? 'camera' : 'microphone';
    throw (error as Error).name === 'NotAllowedError'
      ? new DeviceError('permission', part)
      : new DeviceError('unavailable', part);
  }
}

export function closeStream(stream: MediaStream): void {
  stream.getTracks().forEach(track => track.stop());
}
