import {
  CachesDirectoryPath,
  stat,
  TemporaryDirectoryPath,
} from '@dr.pogodin/react-native-fs';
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
import { uuid } from './random';

// Every picker answers [] when it is cancelled, and rejects with a DeviceError.
// Not every system honours `limit`, so callers check how many came back.

// iOS hands over HEIC unless it re-encodes, which spares GIFs. Android would
// flatten them, so there the bytes go as they are and the server converts.
const encoding = () =>
  Platform.OS === 'ios'
    ? ({
        quality: 0.8,
        maxWidth: 4096,
        maxHeight: 4096,
        assetRepresentationMode: 'compatible',
      } as const)
    : {};

const sizeOf = async (uri: string) => (await stat(pathOf(uri))).size;

async function fromAsset(asset: Asset): Promise<PickedFile> {
  const { uri, duration } = asset;
  if (!uri) throw new DeviceError('failed');
  return {
    uri,
    name: asset.fileName ?? uri.slice(uri.lastIndexOf('/') + 1),
    mime: asset.type ?? UNKNOWN_MIME,
    size: asset.fileSize ?? (await sizeOf(uri)),
    durationMs: duration ? Math.round(duration * 1000) : undefined,
  };
}

function fromResponse(
  part: 'camera' | 'photos',
  response: ImagePickerResponse,
): Promise<PickedFile[]> {
  const { errorCode, errorMessage, assets = [] } = response;
  if (errorCode === 'permission') throw new DeviceError('permission', part);
  if (errorCode === 'camera_unavailable')
    {throw new DeviceError('unavailable', 'camera');}
  if (errorCode) throw new DeviceError('failed', errorMessage);
  return Promise.all(assets.map(fromAsset));
}

export async function pickMedia(options: {
  kind: 'photo' | 'video';
  limit: number;
}): Promise<PickedFile[]> {
  return fromResponse(
    'photos',
    await launchImageLibrary({
      ...encoding(),
      mediaType: options.kind,
      selectionLimit: options.limit,
    }),
  );
}

/** False in a desktop browser, where takePhoto would only open a file dialog. */
export const hasCamera: boolean = true;

async function capture(mediaType: 'photo' | 'video') {
  if ((await askPermission('camera')) !== 'granted') {
    throw new DeviceError('permission', 'camera');
  }
  return fromResponse(
    'camera',
    await launchCamera({ ...encoding(), mediaType }),
  );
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

async function fromDocument(picked: DocumentPickerResponse) {
  // Some Android providers state no size, and a copy is the only way to learn it.
  const uri = picked.size === null ? await localCopyOf(picked.uri) : picked.uri;
  return {
    uri,
    name: picked.name ?? 'file',
    mime: picked.type ?? UNKNOWN_MIME,
    size: picked.size ?? (await sizeOf(uri)),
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
  const path = pathOf(uri);
  const ours = [CachesDirectoryPath, TemporaryDirectoryPath];
  if (ours.some(folder => path.startsWith(folder))) await removeIfPresent(path);
}

/** Hears of files pasted into, or dropped on, a browser's window. */
export function onFilesOffered(
  _handler: (files: PickedFile[]) => void,
): () => void {
  return () => {};
}
