import { DeviceError } from '../deviceError';

/** Opens the camera or the microphone, or rejects with a DeviceError. */
export async function openStream(
  constraints: MediaStreamConstraints,
): Promise<MediaStream> {
  try {
    return await navigator.mediaDevices.getUserMedia(constraints);
  } catch (error) {
    const refused = (error as Error).name === 'NotAllowedError';
    throw new DeviceError(refused ? 'permission' : 'unavailable');
  }
}

export function closeStream(stream: MediaStream): void {
  stream.getTracks().forEach(track => track.stop());
}
