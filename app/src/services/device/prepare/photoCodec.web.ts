import { heldBlob } from '../browser/heldBlobs';
import type * as Phone from './photoCodec';
import { type Size, within } from './prepared';

const PROBE_SIDE = 64;

function drawn(picture: ImageBitmap, size: Size) {
  const canvas = Object.assign(document.createElement('canvas'), size);
  const context = canvas.getContext('2d');
  if (context) context.imageSmoothingQuality = 'high';
  context?.drawImage(picture, 0, 0, size.width, size.height);
  return context;
}

function isPartlyClear(picture: ImageBitmap): boolean {
  const size = within(picture, PROBE_SIDE);
  const pixels = drawn(picture, size)?.getImageData(
    0,
    0,
    size.width,
    size.height,
  );
  return !!pixels?.data.some((value, at) => at % 4 === 3 && value < 250);
}

export const openPhoto: typeof Phone.openPhoto = async ({ uri }) => {
  const picture = await createImageBitmap(heldBlob(uri)).catch(() => null);
  if (!picture) return null;
  const type = isPartlyClear(picture) ? 'image/png' : 'image/jpeg';
  let canvas: HTMLCanvasElement | undefined;
  // Safari counts a canvas against its memory until it is emptied.
  const empty = () => canvas && Object.assign(canvas, { width: 0, height: 0 });
  return {
    size: { width: picture.width, height: picture.height },
    async encode(side, quality) {
      const size = within(picture, side);
      if (canvas?.width !== size.width) {
        empty();
        canvas = drawn(picture, size)?.canvas;
      }
      const blob = await new Promise<Blob | null>(resolve =>
        canvas ? canvas.toBlob(resolve, type, quality) : resolve(null),
      );
      return blob && new Uint8Array(await blob.arrayBuffer());
    },
    close() {
      empty();
      picture.close();
    },
  };
};
