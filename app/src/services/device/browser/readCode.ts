import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import type { ScannedCode } from '../CodeScanner';

// Left alone, the library would fetch its WebAssembly from a CDN.
const wasm = new URL('zxing-wasm/reader/zxing_reader.wasm', import.meta.url);
prepareZXingModule({ overrides: { locateFile: () => wasm.href } });

const FORMATS = {
  QRCode: 'qr',
  Code128: 'code128',
  EAN13: 'ean13',
  UPCA: 'ean13',
  EAN8: 'ean8',
  Code39: 'code39',
  ITF: 'itf',
  Codabar: 'codabar',
  Aztec: 'aztec',
  PDF417: 'pdf417',
  DataMatrix: 'datamatrix',
} as const;
type Format = keyof typeof FORMATS;

const frame = document.createElement('canvas');

export async function readCode(
  video: HTMLVideoElement,
): Promise<ScannedCode | undefined> {
  const { videoWidth: width, videoHeight: height } = video;
  const context = frame.getContext('2d', { willReadFrequently: true });
  if (!context || !width) return undefined;
  Object.assign(frame, { width, height });
  context.drawImage(video, 0, 0);
  const [code] = await readBarcodes(context.getImageData(0, 0, width, height), {
    formats: Object.keys(FORMATS) as Format[],
    maxNumberOfSymbols: 1,
  });
  return (
    code && {
      text: code.text,
      format: FORMATS[code.format as Format] ?? 'text',
    }
  );
}
