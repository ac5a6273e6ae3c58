// Draws the phone apps' icons and splash logo from one shape. Run it after
// changing the shape, and commit what it writes.
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const PINK = '#CC3E70';
/** A speech bubble with a heart cut out, in a box of 24. */
const MARK =
  'M12 2 A10 10 0 1 1 7.4 20.9 L2 22 L3.1 16.6 A10 10 0 0 1 12 2 Z ' +
  'M12 17 L7.9 12.9 A2.8 2.8 0 0 1 12 9.1 A2.8 2.8 0 0 1 16.1 12.9 Z';

function write(path, content) {
  const file = fileURLToPath(new URL(`../${path}`, import.meta.url));
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(file, content);
}

/** `size` is the picture's side; the mark and its disc are centred in it. */
function shapes({ size, mark, disc = 0 }) {
  const [middle, r] = [size / 2, disc / 2];
  const arc = x => `A${r} ${r} 0 1 0 ${x} ${middle}`;
  return {
    disc:
      disc &&
      `M${middle - r} ${middle} ${arc(middle + r)} ${arc(middle - r)} Z`,
    offset: (size - mark) / 2,
    scale: mark / 24,
  };
}

function vector(layout) {
  const { size } = layout;
  const { disc, offset, scale } = shapes(layout);
  return [
    `<vector xmlns:android="http://schemas.android.com/apk/res/android"`,
    `    android:width="${size}dp" android:height="${size}dp"`,
    `    android:viewportWidth="${size}" android:viewportHeight="${size}">`,
    disc &&
      `    <path android:fillColor="${PINK}" android:pathData="${disc}" />`,
    `    <group android:translateX="${offset}" android:translateY="${offset}"`,
    `        android:scaleX="${scale}" android:scaleY="${scale}">`,
    `        <path android:fillColor="#FFFFFF" android:fillType="evenOdd"`,
    `            android:pathData="${MARK}" />`,
    `    </group>`,
    `</vector>\n`,
  ]
    .filter(Boolean)
    .join('\n');
}

function svg(layout) {
  const { size } = layout;
  const { disc, offset, scale } = shapes(layout);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 ${size} ${size}">
  ${disc ? `<path fill="${PINK}" d="${disc}"/>` : ''}
  <path fill="#FFFFFF" fill-rule="evenodd" transform="translate(${offset} ${offset}) scale(${scale})" d="${MARK}"/>
</svg>\n`;
}

const ANDROID = {
  'drawable/ic_launcher_foreground': { size: 108, mark: 48 },
  'drawable/ic_notification': { size: 24, mark: 24 },
  'drawable/splash_logo': { size: 288, mark: 60, disc: 104 },
  'mipmap-anydpi/ic_launcher': { size: 48, mark: 24, disc: 44 },
};
for (const [name, layout] of Object.entries(ANDROID)) {
  write(`android/app/src/main/res/${name}.xml`, vector(layout));
}

const ASSETS = 'ios/Kith/Images.xcassets';
write(
  `${ASSETS}/SplashLogo.imageset/logo.svg`,
  svg({ size: 104, mark: 60, disc: 104 }),
);
// The App Store refuses an icon with an alpha channel.
write(
  `${ASSETS}/AppIcon.appiconset/icon.png`,
  await sharp(Buffer.from(svg({ size: 1024, mark: 672 })))
    .flatten({ background: PINK })
    .png()
    .toBuffer(),
);
