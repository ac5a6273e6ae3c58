import { formOf } from '../../media/testing/uploads';
import type { World } from '../world';
import { hidden, own } from './kinds';

export function mediaCalls(world: World) {
  return {
    upload: own({ body: formOf(world.picture, 'a.jpg', { kind: 'file' }) }),
    startResumable: own({
      headers: {
        'tus-resumable': '1.0.0',
        'upload-length': '10',
        'upload-metadata': `kind ${btoa('file')},fileName ${btoa('a')}`,
      },
    }),
    getResumable: hidden(world.resumable),
    continueResumable: hidden(world.resumable),
    finishResumable: hidden(world.resumable),
    cancelResumable: hidden(world.resumable),
    download: hidden(world.file),
    downloadThumbnail: hidden(world.file, { query: { side: 960 } }),
    listPictures: hidden(world.group),
    setPoster: hidden(world.file),
    discardUpload: hidden(world.file),
  };
}
