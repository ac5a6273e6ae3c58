import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
} from 'react';

type Shade = 'page' | 'canvas';

interface Ground {
  /** The colour of what lies beneath. */
  ground: Shade;
  /** The colour that a card or a field takes, to stand out on it. */
  inset: Shade;
  /** Whether rows here are one group, with hairlines between them. */
  grouped: boolean;
}

const groundsOf = (ground: Shade, inset: Shade) => ({
  loose: { ground, inset, grouped: false },
  grouped: { ground, inset, grouped: true },
});

const GROUNDS = {
  page: groundsOf('page', 'canvas'),
  canvas: groundsOf('canvas', 'page'),
};

const GroundContext = createContext<Ground>(GROUNDS.page.loose);

export const useSurface = (): Ground => useContext(GroundContext);

/** Tells the parts inside what they stand on. It draws nothing. */
export function Surface({
  of,
  grouped,
  children,
}: PropsWithChildren<{ of: Shade; grouped?: boolean }>): ReactElement {
  return (
    <GroundContext value={GROUNDS[of][grouped ? 'grouped' : 'loose']}>
      {children}
    </GroundContext>
  );
}
