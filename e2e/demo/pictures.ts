import sharp from 'sharp';

const jpeg = (width: number, height: number, shapes: string): Promise<Buffer> =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`,
    ),
  )
    .jpeg({ quality: 88 })
    .toBuffer();

/** Hills by a lake, under a sky that fades from one colour to the other. */
export const lake = (top: string, horizon: string): Promise<Buffer> =>
  jpeg(
    1200,
    800,
    `<linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="${top}"/><stop offset="1" stop-color="${horizon}"/>
    </linearGradient>
    <rect width="1200" height="540" fill="url(#sky)"/>
    <circle cx="820" cy="300" r="80" fill="#fff4d6"/>
    <path d="M0 540V380L210 210 400 400 540 300 800 540Z" fill="#5b6f8f"/>
    <path d="M380 540Q760 380 960 430T1200 370V540Z" fill="#3f6b5c"/>
    <rect y="540" width="1200" height="260" fill="${top}"/>
    <path d="M740 580h160M770 615h100M795 650h50" stroke="#fff4d6" stroke-width="9" stroke-linecap="round"/>
    <path d="M0 800V680Q300 660 560 800Z" fill="#2c4a3e"/>
    <path d="M140 700l55-210 55 210ZM50 690l42-150 42 150Z" fill="#1f382f"/>`,
  );

export const kite = (): Promise<Buffer> =>
  jpeg(
    800,
    800,
    `<rect width="800" height="800" fill="#cfe8f7"/>
    <path d="M440 110L610 300 370 540 250 250Z" fill="#e2533f"/>
    <path d="M440 110L420 275 250 250ZM610 300L420 275 370 540Z" fill="#f7c548"/>
    <path d="M370 540q-20 110-110 100t-110 110" fill="none" stroke="#34495e" stroke-width="7"/>`,
  );
