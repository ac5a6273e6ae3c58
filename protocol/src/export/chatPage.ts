import { type Attachment, type Message, ownTextOf, type Poll } from '../index';
import { href, type Html, paragraph, tags, time } from './html';
import { mediaPath } from './paths';
import type { Wording } from './wording';

type NameOf = (userId: string) => string;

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

const pollHtml = (
  { question, options, closed }: Poll,
  nameOf: NameOf,
  words: Wording,
): Html[] =>
  [
    `${closed ? words.closedPoll : words.poll}: ${question}`,
    ...options.map(({ text, voterIds }) =>
      [`${text}: ${voterIds.length}`, voterIds.map(nameOf).join(', ')]
        .filter(Boolean)
        .join(' · '),
    ),
  ].map(paragraph);

export function messageHtml(
  message: Message,
  viewerId: string,
  nameOf: NameOf,
  words: Wording,
): Html {
  const { id, notice, deleted, quotedMessageId } = message;
  const sender = tags`<bdi>${nameOf(message.senderId)}</bdi>`;
  if (notice) {
    const object = notice.seconds
      ? words.timerOf(notice.seconds)
      : (notice.title ?? notice.userIds?.map(nameOf).join(', '));
    return tags`<p class="notice">${sender} ${words[notice.kind]} <bdi>${object}</bdi></p>\n`;
  }
  const remarks = [
    message.forwarded && words.forwarded,
    message.pinned && words.pinned,
    message.editedAt && words.edited,
    message.expiresAt &&
      `${words.disappears} ${words.timeOf(message.expiresAt)}`,
    message.wishId && words.hint,
    ...message.reactions.map(one => `${one.emoji} ${nameOf(one.userId)}`),
  ].filter(Boolean);
  const missing = deleted
    ? { account: words.deletedAccount, message: words.deletedMessage }[deleted]
    : message.kind === 'sealed' && words.unopened;
  return tags`<article id="${id}" class="${message.senderId === viewerId && 'mine'}">
<b>${sender}</b> <small>${time(message.createdAt, words)}</small>
${quotedMessageId && tags`<small><a href="#${quotedMessageId}">${words.reply}</a></small>`}
${message.attachments.map(attachmentHtml)}
${paragraph(missing ? tags`<i>${missing}</i>` : ownTextOf(message))}${message.poll && pollHtml(message.poll, nameOf, words)}
<small>${remarks.join(' · ')}</small>
</article>\n`;
}
