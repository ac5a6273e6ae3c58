import { holdBlob, releaseBlob } from './browser/heldBlobs';
import { withVideo } from './browser/withVideo';
import type { PickedFile } from './pickedFile';
import type * as Phone from './pickers';

export async function fromFile(file: File): Promise<PickedFile> {
  const picked = holdBlob(file, file.name);
  if (!file.type.startsWith('video/')) return picked;
  const durationMs = await withVideo(picked.uri, ({ duration }) =>
    Number.isFinite(duration) ? Math.round(duration * 1000) : undefined,
  );
  return { ...picked, durationMs };
}

const describe = (files: Iterable<File>) =>
  Promise.all([...files].map(fromFile));

function choose(
  settings: Partial<Pick<HTMLInputElement, 'accept' | 'multiple' | 'capture'>>,
): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), settings, {
    type: 'file',
    hidden: true,
  });
  // Safari reports nothing from an input that is not in the page.
  document.body.append(input);
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(describe(input.files ?? []));
    };
    input.click();
  });
}

const ACCEPT = { photo: 'image/*,.heic,.heif', video: 'video/*,.mov' };

export const pickMedia: typeof Phone.pickMedia = ({ kind, limit }) =>
  choose({ accept: ACCEPT[kind], multiple: limit > 1 });

export const hasCamera: typeof Phone.hasCamera =
  'capture' in HTMLInputElement.prototype;

export const takePhoto: typeof Phone.takePhoto = () =>
  choose({ accept: 'image/*', capture: 'environment' });

export const takeVideo: typeof Phone.takeVideo = () =>
  choose({ accept: 'video/*', capture: 'environment' });

export const pickDocuments: typeof Phone.pickDocuments = ({
  limit,
  extensions = [],
}) => choose({ accept: extensions.join(','), multiple: limit > 1 });

export const releasePicked: typeof Phone.releasePicked = async ({ uri }) =>
  releaseBlob(uri);

/** Word and Excel put a picture of it beside the text that is copied. */
const isRichText = (data: DataTransfer | null) =>
  ['text/plain', 'text/html'].every(type => data?.types.includes(type));

export const onFilesOffered: typeof Phone.onFilesOffered = handler => {
  const take = (event: Event, data: DataTransfer | null) => {
    if (!data?.files.length) return;
    event.preventDefault();
    void describe(data.files).then(handler);
  };
  const listening = new AbortController();
  const options = { signal: listening.signal, capture: true };
  window.addEventListener(
    'paste',
    event => {
      if (!isRichText(event.clipboardData)) take(event, event.clipboardData);
    },
    options,
  );
  window.addEventListener('drop', e => take(e, e.dataTransfer), options);
  window.addEventListener(
    'dragover',
    event => {
      if (event.dataTransfer?.types.includes('Files')) event.preventDefault();
    },
    options,
  );
  return () => listening.abort();
};
