// HEIC and AVIF may name their colours by the code points of ITU-T H.273, which
// sharp ignores. This writes the ICC profile that says the same.

type Triple = [number, number, number];

/** Red, green and blue in XYZ, adapted to D50 as ICC wants them. */
const SRGB: Triple[] = [
  [0.43607, 0.22249, 0.01392],
  [0.38515, 0.71687, 0.09708],
  [0.14307, 0.06061, 0.7141],
];
const PRIMARIES: Record<number, Triple[]> = {
  // BT.2020
  9: [
    [0.67348, 0.27904, -0.00194],
    [0.16566, 0.67534, 0.02998],
    [0.12505, 0.04561, 0.79684],
  ],
  // Display P3
  12: [
    [0.51512, 0.2412, -0.00105],
    [0.29198, 0.69225, 0.04189],
    [0.1571, 0.06657, 0.78407],
  ],
};
const D50: Triple = [0.9642, 1, 0.82491];

/** HDR is brighter than white. Light up to the knee is kept, and the rest is pressed in above it. */
const KNEE = 0.75;
const toneMapped = (light: number): number =>
  light <= KNEE
    ? light
    : KNEE + (1 - KNEE) * Math.tanh((light - KNEE) / (1 - KNEE));

function perceptualQuantizer(signal: number): number {
  const power = signal ** (1 / 78.84375);
  const ratio = Math.max(power - 0.8359375, 0) / (18.8515625 - 18.6875 * power);
  // White is 203 of its 10,000 nits (ITU-R BT.2408).
  return toneMapped((ratio ** (1 / 0.1593017578125) * 10_000) / 203);
}

function hybridLogGamma(signal: number): number {
  const scene =
    signal <= 0.5
      ? signal ** 2 / 3
      : (Math.exp((signal - 0.55991073) / 0.17883277) + 0.28466892) / 12;
  // White is 203 nits on a screen of 1,000.
  return toneMapped((scene ** 1.2 * 1000) / 203);
}

/** Browsers show BT.709, BT.601 and BT.2020 stills with this curve too. */
const srgbCurve = (signal: number): number =>
  signal <= 0.04045 ? signal / 12.92 : ((signal + 0.055) / 1.055) ** 2.4;

/** From a signal to light, both from 0 to 1. */
const CURVES: Record<number, (signal: number) => number> = {
  4: signal => signal ** 2.2,
  5: signal => signal ** 2.8,
  8: signal => signal,
  16: perceptualQuantizer,
  18: hybridLogGamma,
};

const HEADER_BYTES = 128;
const STEPS = 256;

function words(...values: (number | string)[]): Buffer {
  const bytes = Buffer.alloc(values.length * 4);
  values.forEach((value, at) => {
    if (typeof value === 'string') bytes.write(value, at * 4, 'latin1');
    else bytes.writeInt32BE(value, at * 4);
  });
  return bytes;
}

const fixed = (values: Triple): number[] =>
  values.map(value => Math.round(value * 65_536));

function curveTag(curve: (signal: number) => number): Buffer {
  const table = Buffer.alloc(STEPS * 2);
  for (let step = 0; step < STEPS; step++) {
    const light = curve(step / (STEPS - 1));
    table.writeUInt16BE(Math.round(light * 65_535), step * 2);
  }
  return Buffer.concat([words('curv', 0, STEPS), table]);
}

/** Null when the colours are sRGB's, or too near to them to tell apart. */
export function profileOfNclx(
  primaries: number,
  transfer: number,
): Buffer | null {
  if (!PRIMARIES[primaries] && !CURVES[transfer]) return null;
  const curve = curveTag(CURVES[transfer] ?? srgbCurve);
  const tags: [string, Buffer][] = [['wtpt', words('XYZ ', 0, ...fixed(D50))]];
  (PRIMARIES[primaries] ?? SRGB).forEach((colour, band) => {
    tags.push([`${'rgb'[band]}XYZ`, words('XYZ ', 0, ...fixed(colour))]);
    tags.push([`${'rgb'[band]}TRC`, curve]);
  });
  let end = HEADER_BYTES + 4 + tags.length * 12;
  const index = tags.flatMap(([name, { length }]) => {
    end += length;
    return [name, end - length, length];
  });
  const header = Buffer.alloc(HEADER_BYTES);
  header.set(
    words(end, 0, 0x02100000, 'mntr', 'RGB ', 'XYZ ', 0, 0, 0, 'acsp'),
  );
  header.set(words(...fixed(D50)), 68);
  const contents = tags.map(([, bytes]) => bytes);
  return Buffer.concat([header, words(tags.length, ...index), ...contents]);
}
