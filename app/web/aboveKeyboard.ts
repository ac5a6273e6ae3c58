/**
 * Safari ignores `interactive-widget`: it lays the keyboard over the page and
 * pushes the page up. So the page is fitted into the part that still shows.
 */
export function stayAboveKeyboard(seen: VisualViewport): void {
  const { style } = document.body;

  function fit(): void {
    // Zoomed in, the part that shows is smaller too, and must be left to pan.
    const covered =
      seen.scale < 1.01 &&
      seen.height < document.documentElement.clientHeight - 1;
    const height = covered ? `${seen.height}px` : '';
    const resized = height !== style.height;
    if (resized) window.scrollTo(0, 0);
    style.height = height;
    // With a transform, sheets are fixed to the body and not to the window.
    style.transform = covered ? `translateY(${seen.pageTop}px)` : '';
    if (resized && covered) {
      document.activeElement?.scrollIntoView({ block: 'nearest' });
    }
  }

  seen.addEventListener('resize', fit);
  seen.addEventListener('scroll', fit);
}
