import {
  type Attachment,
  DELETED_ACCOUNT,
  type Message,
  type Notice,
} from '@kith/protocol';
import { safeName } from './archive';
import { href, type Html, paragraph, tags, time } from './html';

export type NameOf = (userId: string) => string;

export const mediaPath = ({ id, fileName }: Attachment): string =>
  `media/${id}-${safeName(fileName)}`;

const NOTICES: Record<Notice['kind'], string> = {
  created: 'created the group',
  renamed: 'renamed the group to',
  photoChanged: 'changed the photo',
  added: 'added',
  joined: 'joined',
  removed: 'removed',
  left: 'left',
  promoted: 'made an admin of',
  demoted: 'took the admin role from',
  succeeded: 'became an admin',
};

function attachmentHtml(attachment: Attachment): Html {
  const { kind, fileName } = attachment;
  const src = `../${href(mediaPath(attachment))}`;
  return {
    photo: tags`<a href="${src}"><img src="${src}" alt="${fileName}" loading="lazy"></a>`,
    video: tags`<video src="${src}" controls preload="none"></video>`,
    voice: tags`<audio src="${src}" controls preload="none"></audio>`,
    file: paragraph(tags`<a href="${src}" download>${fileName}</a>`),
  }[kind];
}

export function messageHtml(
  message: Message,
  viewerId: string,
  nameOf: NameOf,
): Html {
  const { id, notice, deleted, quotedMessageId } = message;
  const sender = tags`<bdi>${nameOf(message.senderId)}</bdi>`;
  if (notice) {
    const object = notice.title ?? notice.userIds?.map(nameOf).join(', ');
    return tags`<p class="notice">${sender} ${NOTICES[notice.kind]} <bdi>${object}</bdi></p>\n`;
  }
  const remarks = [
    message.forwarded && 'forwarded',
    message.editedAt && 'edited',
    message.wishId && 'hinted at a wish',
    ...message.reactions.map(one => `${one.emoji} ${nameOf(one.userId)}`),
  ].filter(Boolean);
  const gone = deleted === 'account' ? DELETED_ACCOUNT : 'Message deleted';
  return tags`<article id="${id}" class="${message.senderId === viewerId && 'mine'}">
<b>${sender}</b> <small>${time(message.createdAt)}</small>
${quotedMessageId && tags`<small><a href="#${quotedMessageId}">in reply</a></small>`}
${message.attachments.map(attachmentHtml)}
${paragraph(deleted ? tags`<i>${gone}</i>` : message.text)}
<small>${remarks.join(' · ')}</small>
</article>\n`;
}
