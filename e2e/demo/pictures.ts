import sharp from 'sharp';

export const jpeg = (
  width: number,
  height: number,
  shapes: string,
): Promise<Buffer> =>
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

/** A sailing boat off a beach, with the sun at this height. */
export const beach = (sky: string, sunY: number): Promise<Buffer> =>
  jpeg(
    900,
    900,
    `<rect width="900" height="900" fill="${sky}"/>
    <circle cx="250" cy="${sunY}" r="90" fill="#fff1c2"/>
    <rect y="480" width="900" height="420" fill="#1f8fb0"/>
    <path d="M0 720Q300 640 900 760V900H0Z" fill="#e6f6f7"/>
    <path d="M0 750Q300 680 900 800V900H0Z" fill="#f0d29b"/>
    <path d="M590 250V520H440ZM606 310V520H710Z" fill="#fff"/>
    <path d="M430 535H730L685 590H475Z" fill="#c9402e"/>`,
  );

export const tulips = (petal: string, ground: string): Promise<Buffer> =>
  jpeg(
    900,
    900,
    `<rect width="900" height="900" fill="${ground}"/>
    ${[
      [210, 380],
      [450, 250],
      [690, 420],
    ]
      .map(
        ([x, y]) => `<g transform="translate(${x} ${y})">
          <path d="M0 100V700" stroke="#3d7d48" stroke-width="18"/>
          <path d="M0 480Q10 300 110 250 110 420 0 480Z" fill="#4f9a5a"/>
          <path d="M-80-70l45 45L0-85l35 60 45-45Q110 120 0 125T-80-70Z" fill="${petal}"/>
        </g>`,
      )
      .join('')}`,
  );

export const cake = (): Promise<Buffer> =>
  jpeg(
    900,
    900,
    `<rect width="900" height="900" fill="#fde3d4"/>
    <rect y="700" width="900" height="200" fill="#b9805a"/>
    <ellipse cx="450" cy="730" rx="330" ry="40" fill="#fff"/>
    <rect x="190" y="430" width="520" height="295" rx="30" fill="#6b3d2a"/>
    <path d="M190 470q0-50 50-50h420q50 0 50 50v50${'q-32 70-65 0t-65 0'.repeat(4)}Z" fill="#fff7ee"/>
    ${[330, 450, 570]
      .map(
        x => `<rect x="${x - 11}" y="300" width="22" height="130" fill="#e5528a"/>
        <path d="M${x} 220q45 65 0 68-45-3 0-68Z" fill="#ffb627"/>`,
      )
      .join('')}`,
  );

export const pots = (): Promise<Buffer> =>
  jpeg(
    800,
    800,
    `<rect width="800" height="800" fill="#efe4d3"/>
    <rect y="600" width="800" height="200" fill="#a9794f"/>
    <path d="M240 190h130q-35 90 30 170t-20 270H230q-85-190-20-270t30-170Z" fill="#c2603a"/>
    <path d="M440 480h260q-5 130-80 165H520q-75-35-80-165Z" fill="#2f7f86"/>
    <path d="M182 440h246" stroke="#efe4d3" stroke-width="16"/>`,
  );
