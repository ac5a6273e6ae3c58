import sharp from 'sharp';

/**
 * A 12-megapixel JPEG of about 4 MB with a location, as a phone takes it. Like
 * a real scene it has detail at every scale, hard edges and a sensor's grain.
 */
export async function scene(seed: number, width = 4032, height = 3024) {
  let state = seed * 7919 + 1;
  const random = () =>
    (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  const noise = (cell: number) => {
    const raw = {
      width: Math.ceil(width / cell),
      height: Math.ceil(height / cell),
      channels: cell > 30 ? (3 as const) : (1 as const),
    };
    const pixels = Buffer.allocUnsafe(raw.width * raw.height * raw.channels);
    for (let at = 0; at < pixels.length; at++) pixels[at] = random() * 256;
    return sharp(pixels, { raw })
      .resize(width, height, { fit: 'fill' })
      .toColourspace('srgb')
      .raw()
      .toBuffer();
  };
  const [ground, shapes, coarse, fine, grain] = [
    await noise(500),
    await noise(90),
    await noise(14),
    await noise(4),
    await noise(1),
  ] as const;
  const pixels = new Uint8ClampedArray(width * height * 3);
  for (let at = 0; at < pixels.length; at++) {
    const rough = shapes[at - (at % 3)]! > 128;
    const texture = 0.25 * (coarse[at]! - 128) + 0.15 * (fine[at]! - 128);
    pixels[at] =
      0.5 * ground[at]! +
      0.25 * shapes[at]! +
      (rough ? 45 + texture : 10) +
      0.05 * (grain[at]! - 128);
  }
  return sharp(pixels, { raw: { width, height, channels: 3 } })
    .withExif({
      IFD0: { Make: 'Tattletale' },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 51/1 30/1' },
    })
    .jpeg({ quality: 93 })
    .toBuffer();
}
