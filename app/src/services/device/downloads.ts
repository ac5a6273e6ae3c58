import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import {
  errorCodes,
  isErrorWithCode,
  saveDocuments,
} from '@react-native-documents/picker';
import { viewDocument } from '@react-native-documents/viewer';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { mediaCache, type FetchOptions } from '../media/mediaCache';
import type { NamedFile } from '../media/mediaFile';
import { DeviceError } from './deviceError';
import type { PickedFile } from './pickedFile';

/** `browser`: it has begun, and the browser shows how it goes. */
export type Saved = 'gallery' | 'files' | 'browser' | 'cancelled';

type Label = Pick<NamedFile, 'name' | 'mime'>;

const codeOf = (error: unknown) => (isErrorWithCode(error) ? error.code : '');

function galleryKind(mime: string) {
  // Before Android 10 the gallery needs a permission over all of storage.
  if (Platform.OS === 'android' && Platform.Version < 29) return null;
  if (/^image\/(jpeg|png|gif|webp|heic)$/.test(mime)) return 'photo';
  return /^video\/(mp4|quicktime)$/.test(mime) ? 'video' : null;
}

async function saveToFiles(uri: string, { name, mime }: Label) {
  const [saved] = await saveDocuments({
    sourceUris: [uri],
    fileName: name,
    mimeType: mime,
    copy: true,
  });
  if (saved.error) throw new DeviceError('failed', saved.error);
}

async function saveLocal(uri: string, file: Label): Promise<Saved> {
  const type = galleryKind(file.mime);
  try {
    if (type) await CameraRoll.saveAsset(uri, { type });
    else await saveToFiles(uri, file);
    return type ? 'gallery' : 'files';
  } catch (error) {
    const code = codeOf(error);
    if (code === errorCodes.OPERATION_CANCELED) return 'cancelled';
    const refused = code.startsWith('E_PHOTO_LIBRARY_AUTH');
    throw refused ? new DeviceError('permission', 'photos') : error;
  }
}

/** What a user can do with a file on our server. */
export const downloads = {
  /** In the system's viewer. A browser downloads it instead. */
  async open(file: NamedFile, options?: FetchOptions): Promise<void> {
    const uri = await mediaCache.fetch(file, options);
    try {
      await viewDocument({ uri, mimeType: file.mime, headerTitle: file.name });
    } catch (error) {
      const noViewer = codeOf(error) === errorCodes.UNABLE_TO_OPEN_FILE_TYPE;
      throw noViewer ? new DeviceError('unavailable', 'viewer') : error;
    }
  },

  /** Photos and videos go to the gallery, the rest where the user chooses. */
  save: async (file: NamedFile, options?: FetchOptions): Promise<Saved> =>
    saveLocal(await mediaCache.fetch(file, options), file),

  /** The same for what was taken in Kith and cannot be sent. */
  savePicked: (file: PickedFile): Promise<Saved> => saveLocal(file.uri, file),

  canShare: true as boolean,

  async share(file: NamedFile, options?: FetchOptions): Promise<void> {
    const url = await mediaCache.fetch(file, options);
    await Share.open({ url, type: file.mime, failOnCancel: false });
  },
};
