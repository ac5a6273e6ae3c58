import { jpeg } from './pictures';

const CURLS = [
  [30, 42],
  [33, 29],
  [43, 22],
  [57, 22],
  [67, 29],
  [70, 42],
]
  .map(([x, y]) => `<circle cx="${x}" cy="${y}" r="11"/>`)
  .join('');
const PARTED = '<path d="M30 48Q28 23 50 23T70 48Q58 42 53 32 46 43 30 48Z"/>';

/** The hair behind the head, and that in front of it. */
const CUTS = {
  long: ['<path d="M26 48a24 27 0 0 1 48 0l3 38H23Z"/>', PARTED],
  bob: ['<path d="M25 48a25 27 0 0 1 50 0v16q0 7-8 7H33q-8 0-8-7Z"/>', PARTED],
  bun: ['<circle cx="50" cy="19" r="9"/>', PARTED],
  short: [
    '',
    '<path d="M30 48Q25 22 50 22T70 48Q67 38 63 35 50 39 37 35 33 38 30 48Z"/>',
  ],
  curls: [CURLS, '<path d="M31 42Q32 24 50 24T69 42Q50 30 31 42Z"/>'],
};

export interface Face {
  ground: string;
  skin: string;
  hair: string;
  cut: keyof typeof CUTS;
  shirt: string;
  glasses?: boolean;
  beard?: boolean;
}

const GLASSES = `<g fill="none" stroke="#33303a" stroke-width="1.4">
  <circle cx="42" cy="50" r="6"/><circle cx="58" cy="50" r="6"/><path d="M48 50h4"/></g>`;

export function portrait(face: Face): Promise<Buffer> {
  const { ground, skin, hair, shirt, glasses, beard } = face;
  const [behind, before] = CUTS[face.cut];
  return jpeg(
    400,
    400,
    `<g transform="scale(4)">
      <rect width="100" height="100" fill="${ground}"/>
      <g fill="${hair}">${behind}</g>
      <path d="M15 100q1-23 35-23t35 23Z" fill="${shirt}"/>
      <path d="M43 64h14v14a7 6 0 0 1-14 0Z" fill="${skin}"/>
      <ellipse cx="50" cy="49" rx="19" ry="22" fill="${skin}"/>
      <g fill="${hair}">${before}
        ${beard ? '<path d="M31 51q1 22 19 22t19-22q-4 8-9 6-10-3-20 0-5 2-9-6Z"/>' : ''}
      </g>
      <g fill="#2a1c1c"><circle cx="42.5" cy="50" r="2"/><circle cx="57.5" cy="50" r="2"/></g>
      <path d="M44 60h12a6 5 0 0 1-12 0Z" fill="#fff"/>
      ${glasses ? GLASSES : ''}
    </g>`,
  );
}
