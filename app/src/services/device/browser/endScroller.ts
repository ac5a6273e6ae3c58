/** How far a row's edges are above the end of all that scrolls. */
interface Place {
  element: Element;
  top: number;
  bottom: number;
}

/**
 * The geometry of a box that scrolls from its end (`column-reverse`). A browser
 * itself holds such a box still while rows are added above, so a fling into the
 * past is never cut short. `hold` does the same for changes below.
 */
export class EndScroller {
  private places: Place[] = [];
  /** Finer than `scrollTop`, whose rounding would add up. */
  private lastBelow = 0;

  constructor(
    private readonly box: HTMLElement,
    private readonly rows: HTMLElement,
  ) {}

  /** 0 on a screen that another covers. */
  get height(): number {
    return this.box.clientHeight;
  }

  /** Differs whenever the box or what scrolls in it has another size. */
  get size(): string {
    const { clientWidth, clientHeight, firstElementChild } = this.box;
    return [clientWidth, clientHeight, firstElementChild!.clientHeight].join();
  }

  /** How much lies below the screen. */
  get below(): number {
    const scrolled = -this.box.scrollTop;
    return Math.abs(scrolled - this.lastBelow) < 1 ? this.lastBelow : scrolled;
  }

  get above(): number {
    return this.box.scrollHeight - this.height - this.below;
  }

  /** Takes note of a scroll. Answers false if it was only `scrollTo`. */
  follow(): boolean {
    const before = this.lastBelow;
    this.lastBelow = this.below;
    return this.lastBelow !== before;
  }

  scrollTo(below: number): void {
    const furthest = this.box.scrollHeight - this.height;
    this.lastBelow = Math.max(0, Math.min(furthest, below));
    this.box.scrollTop = -this.lastBelow;
  }

  /** Call it after each change. The first row on screen stays where it was. */
  hold(): void {
    // When rows go, the browser stops the scroll at what is left.
    const below = this.above < 1 ? this.lastBelow : this.below;
    const anchor = this.places.find(
      ({ element, bottom }) =>
        element.isConnected && bottom < below + this.height,
    );
    const end = this.box.firstElementChild!.getBoundingClientRect().bottom;
    this.places = Array.from(this.rows.children, element => {
      const { top, bottom } = element.getBoundingClientRect();
      return { element, top: end - top, bottom: end - bottom };
    });
    const now = this.places.find(({ element }) => element === anchor?.element);
    const shift = now && anchor ? now.top - anchor.top : 0;
    if (Math.abs(shift) > 0.1) this.scrollTo(below + shift);
  }

  placeOf(index: number): Omit<Place, 'element'> | undefined {
    return this.places[index];
  }

  /** The first and the last row that are on screen, or within `margin` of it. */
  rowsWithin(margin: number): [first: number, last: number] {
    const { below, height, places } = this;
    return [
      places.findIndex(({ bottom }) => bottom < below + height + margin),
      places.findLastIndex(({ top }) => top > below - margin),
    ];
  }
}
