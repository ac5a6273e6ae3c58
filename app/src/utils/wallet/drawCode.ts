import {
  azteccode,
  code128,
  code39,
  datamatrix,
  drawingSVG,
  ean13,
  ean8,
  interleaved2of5,
  pdf417,
  qrcode,
  rationalizedCodabar,
} from '@bwip-js/generic';
import type { CodeFormat } from '@kith/protocol';

/** `bars` can be of any height; `rows` and `square` keep their shape. */
type Shape = 'bars' | 'rows' | 'square';

export type DrawnFormat = Exclude<CodeFormat, 'text'>;

const KINDS: Record<DrawnFormat, [typeof ean13, Shape]> = {
  ean13: [ean13, 'bars'],
  ean8: [ean8, 'bars'],
  code128: [code128, 'bars'],
  code39: [code39, 'bars'],
  itf: [interleaved2of5, 'bars'],
  codabar: [rationalizedCodabar, 'bars'],
  pdf417: [pdf417, 'rows'],
  qr: [qrcode, 'square'],
  aztec: [azteccode, 'square'],
  datamatrix: [datamatrix, 'square'],
};

/** The white that a scanner needs at each side, in the drawing's units. A square's cell is two of them. */
const MARGINS: Record<Shape, number> = { bars: 11, rows: 4, square: 6 };
const BAR_HEIGHT = 132;
const LARGEST_SQUARE = 300;

interface Drawing {
  svg: string;
  shape: Shape;
  /** In the drawing's units. */
  width: number;
  height: number;
}

export function drawCode(code: string, format: DrawnFormat): Drawing {
  const [draw, shape] = KINDS[format];
  // Cards print a Codabar number without the letters that start and end its bars.
  const unframed = format === 'codabar' && !/^[A-D]/.test(code);
  const text = unframed ? `A${code}B` : code;
  const svg = draw({ bcid: format, text, scale: 1 }, drawingSVG());
  const [, width, height] = /viewBox="0 0 (\d+) (\d+)"/.exec(svg)!;
  return { svg, shape, width: Number(width), height: Number(height) };
}

/** The size at which a drawing and its margins fill so many points. */
export function sizeWithin(
  { shape, width, height }: Drawing,
  room: number,
  pixelRatio: number,
): { width: number; height: number } {
  const usable = shape === 'square' ? Math.min(room, LARGEST_SQUARE) : room;
  const pixels = (usable * pixelRatio) / (width + 2 * MARGINS[shape]);
  // A thin bar that falls between pixels is drawn grey, and misread.
  const unit = (pixels > 1 && pixels < 2 ? 1 : pixels) / pixelRatio;
  return {
    width: width * unit,
    height: shape === 'bars' ? BAR_HEIGHT : height * unit,
  };
}
