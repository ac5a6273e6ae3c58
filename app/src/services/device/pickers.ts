import { stat } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { DeviceError } from './deviceError';
import { pathOf, removeIfPresent } from './localPaths';
import { askPermission } from './permissions';
import { UNKNOWN_MIME, type PickedFile } from './pickedFile';
import { dropSpareCopies, isOurCopy, takeCopy } from './pickerCopies';
import { uuid } from './random';

// Every picker answers [] when it is cancelled, and rejects with a DeviceError.
// Not every system honours `limit`, so callers check how many came back.

// iOS then hands over JPEG and H.264, at their full size.
const ENCODING = { assetRepresentationMode: 'compatible' } as const;

/** iOS takes about half a second to slide its photo picker away. */
const DISMISSAL_MS = 650;

const sizeOf = async (uri: string) => (await stat(pathOf(uri))).size;

async function fromAsset(asset: Asset): Promise<PickedFile> {
  const { uri, duration } = asset;
  if (!uri) throw new DeviceError('failed');
  const size = asset.fileSize ?? (await sizeOf(uri));
  return {
    uri: await takeCopy(uri),
    name: asset.fileName ?? uri.slice(uri.lastIndexOf('/') + 1),
    mime: asset.type ?? UNKNOWN_MIME,
    size,
    durationMs: duration ? Math.round(duration * 1000) : undefined,
  };
}

async function fromResponse(
  part: 'camera' | 'photos',
  response: ImagePickerResponse,
): Promise<PickedFile[]> {
  const { errorCode, errorMessage, assets = [] } = response;
  try {
    if (errorCode === 'permission') throw new DeviceError('permission', part);
    if (errorCode === 'camera_unavailable') {
      throw new DeviceError('unavailable', 'camera');
    }
    if (errorCode) throw new DeviceError('failed', errorMessage);
    return await Promise.all(assets.map(fromAsset));
  } finally {
    await dropSpareCopies();
  }
}

export async function pickMedia(options: {
  kind: 'photo' | 'video';
  limit: number;
}): Promise<PickedFile[]> {
  const response = await launchImageLibrary({
    ...ENCODING,
    mediaType: options.kind,
    selectionLimit: options.limit,
  });
  // The library answers as the picker begins to leave. A sheet that closed
  // under it then would stay, unseen, and take every touch.
  if (Platform.OS === 'ios') {
    await new Promise(resolve => setTimeout(resolve, DISMISSAL_MS));
  }
  return fromResponse('photos', response);
}

/** False in a desktop browser, where takePhoto would only open a file dialog. */
export const hasCamera: boolean = true;

async function capture(mediaType: 'photo' | 'video') {
  if ((await askPermission('camera')) !== 'granted') {
    throw new DeviceError('permission', 'camera');
  }
  return fromResponse('camera', await launchCamera({ mediaType }));
}

export const takePhoto = (): Promise<PickedFile[]> => capture('photo');
export const takeVideo = (): Promise<PickedFile[]> => capture('video');

async function localCopyOf(uri: string) {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: uuid() }],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw new DeviceError('failed', copy.copyError);
  }
  return copy.localUri;
}

export async function fromDocument(
  picked: Pick<DocumentPickerResponse, 'uri' | 'name' | 'type' | 'size'>,
): Promise<PickedFile> {
  // Some Android providers state no size, and a copy is the only way to learn it.
  const uri = picked.size === null ? await localCopyOf(picked.uri) : picked.uri;
  const size = picked.size ?? (await sizeOf(uri));
  return {
    uri: await takeCopy(uri),
    name: picked.name ?? 'file',
    mime: picked.type ?? UNKNOWN_MIME,
    size,
  };
}

export async function pickDocuments(options: {
  limit: number;
  /** Endings such as ".vcf". Only a browser's dialog filters by them. */
  extensions?: string[];
}): Promise<PickedFile[]> {
  try {
    const picked = await pick({ allowMultiSelection: options.limit > 1 });
    return await Promise.all(picked.map(fromDocument));
  } catch (error) {
    if (!isErrorWithCode(error)) throw error;
    if (error.code === errorCodes.OPERATION_CANCELED) return [];
    throw new DeviceError('failed', error.message);
  }
}

/** Deletes the copy that a picker or the recorder made, and never the user's own file. */
export async function releasePicked({ uri }: PickedFile): Promise<void> {
  if (isOurCopy(uri)) await removeIfPresent(pathOf(uri));
}

/** Hears of files pasted into, or dropped on, a browser's window. */
export function onFilesOffered(
  _handler: (files: PickedFile[]) => void,
): () => void {
  return () => {};
}
