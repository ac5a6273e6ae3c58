import type * as Phone from './iconCount';

const SIZE = 64;
const DOT = { x: 42, y: 22, radius: 22 };

const link = document.querySelector<HTMLLinkElement>('link[rel=icon]')!;
const plain = { href: link.href, type: link.type };
const picture = new Image();
let latest = 0;

async function countedIcon(count: number): Promise<typeof plain> {
  picture.src ||= plain.href;
  await picture.decode();
  const canvas = document.createElement('canvas');
  canvas.width = canvas.height = SIZE;
  const pen = canvas.getContext('2d')!;
  pen.drawImage(picture, 0, 8, SIZE - 8, SIZE - 8);
  pen.arc(DOT.x, DOT.y, DOT.radius - 2, 0, 2 * Math.PI);
  Object.assign(pen, { fillStyle: '#111', strokeStyle: '#fff', lineWidth: 4 });
  pen.fill();
  pen.stroke();
  pen.font = `bold ${count > 9 ? 26 : 34}px system-ui, sans-serif`;
  pen.fillStyle = '#fff';
  pen.textAlign = 'center';
  pen.textBaseline = 'middle';
  pen.fillText(count > 9 ? '9+' : String(count), DOT.x, DOT.y + 2);
  return { href: canvas.toDataURL(), type: 'image/png' };
}

/** In the tab's title and icon, and on the icon of the installed app. */
export const showIconCount: typeof Phone.showIconCount = async count => {
  latest = count;
  document.title = count > 0 ? `(${count}) Kith` : 'Kith';
  // Refused without leave to notify, or where Kith is not installed.
  navigator.setAppBadge?.(count).catch(() => {});
  // A first visit that has gone offline has no picture to draw on.
  const icon = count > 0 ? await countedIcon(count).catch(() => plain) : plain;
  if (count === latest) Object.assign(link, icon);
};
