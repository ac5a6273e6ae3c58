import type { Person } from '../../server/src/testing/client';
import type { Face } from './portraits';

export interface Member {
  name: string;
  phone: string;
  /** Some never chose a photo. */
  face?: Face;
}

/** Ana, and those around her. The numbers are of the range that is kept for fiction. */
export const FAMILY = {
  ana: {
    name: 'Ana Rivera',
    phone: '+12025550101',
    face: {
      ground: '#ffd9e4',
      skin: '#d9a07a',
      hair: '#3a2420',
      cut: 'long',
      shirt: '#d62a68',
    },
  },
  ben: {
    name: 'Ben Rivera',
    phone: '+12025550102',
    face: {
      ground: '#cfe6ff',
      skin: '#d29a72',
      hair: '#2b1d1a',
      cut: 'short',
      shirt: '#1f5fa8',
      beard: true,
    },
  },
  rosa: {
    name: 'Grandma Rosa',
    phone: '+12025550103',
    face: {
      ground: '#ffe9b8',
      skin: '#dba988',
      hair: '#b9b8c0',
      cut: 'bun',
      shirt: '#7a4bb5',
      glasses: true,
    },
  },
  cy: {
    name: 'Cy',
    phone: '+12025550104',
    face: {
      ground: '#cdf0dd',
      skin: '#c98d66',
      hair: '#4a2c1c',
      cut: 'curls',
      shirt: '#f08a24',
    },
  },
  mum: {
    name: 'Mum',
    phone: '+12025550106',
    face: {
      ground: '#e5dcff',
      skin: '#e0ad89',
      hair: '#6b3a26',
      cut: 'bob',
      shirt: '#167f57',
    },
  },
  dad: {
    name: 'Dad',
    phone: '+12025550107',
    face: {
      ground: '#d3eef2',
      skin: '#c68c64',
      hair: '#77757c',
      cut: 'short',
      shirt: '#a4472b',
      glasses: true,
    },
  },
  imani: {
    name: 'Imani Okafor',
    phone: '+12025550108',
    face: {
      ground: '#ffdcc7',
      skin: '#8a5638',
      hair: '#1c1414',
      cut: 'curls',
      shirt: '#217989',
    },
  },
  mei: {
    name: 'Mei Tanaka',
    phone: '+12025550109',
    face: {
      ground: '#dbe3ff',
      skin: '#f0c9a5',
      hair: '#18161d',
      cut: 'bob',
      shirt: '#e2b100',
    },
  },
  tomas: { name: 'Uncle Tomás', phone: '+12025550110' },
  jonas: { name: 'Jonas Berg', phone: '+12025550111' },
} satisfies Record<string, Member>;

export const NEIGHBOUR: Member = {
  name: 'Dee next door',
  phone: '+12025550105',
};

export type Cast = Record<keyof typeof FAMILY, Person>;
