import { type Attachment, findLinks, type Message } from '@kith/protocol';
import { isVisual } from '../../../utils/media/picks';

export const SHARED_KINDS = ['media', 'files', 'links'] as const;
export type SharedKind = (typeof SHARED_KINDS)[number];

export type SharedEntry = { key: string; message: Message } & (
  { item: Attachment; href?: undefined } | { item?: undefined; href: string }
);

export function entriesOf(message: Message, kind: SharedKind): SharedEntry[] {
  if (kind === 'links') {
    const hrefs = new Set(findLinks(message.text ?? '').map(link => link.href));
    return [...hrefs].map(href => ({ key: message.id + href, message, href }));
  }
  return message.attachments
    .filter(item => (kind === 'media' ? isVisual(item) : item.kind === 'file'))
    .map(item => ({ key: message.id + item.id, message, item }));
}
