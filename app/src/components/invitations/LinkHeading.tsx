import type { LinkPreview } from '@kith/protocol';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Welcome } from '../auth/Welcome';
import { Avatar } from '../ui/Avatar';
import { NoticeStrip } from '../ui/NoticeStrip';

function wordsOf(
  { kind, inviter, groups, ...rest }: LinkPreview,
  t: TFunction,
): [title: string, text: string] {
  const name = inviter?.name ?? t('common.someone');
  const titles = { groups: groups.map(group => group.title).join(', ') };
  if (kind === 'host') {
    return [t('invitations.link.host'), t('invitations.link.hostText')];
  }
  if (kind === 'signIn') {
    return [
      t('invitations.link.signIn', { name: rest.name ?? t('common.someone') }),
      t('invitations.link.signInText', { name }),
    ];
  }
  if (kind === 'group') {
    const size = t('groups.memberCount', {
      count: groups[0]?.memberCount ?? 0,
    });
    return [
      t('invitations.link.group', titles),
      `${size}. ${t('invitations.link.groupText')}`,
    ];
  }
  return [
    groups.length > 0
      ? t('invitations.link.toGroups', { name, ...titles })
      : t('invitations.link.toKith', { name }),
    t('invitations.link.circleText'),
  ];
}

/** What a link is for. */
export function LinkHeading({
  preview,
}: {
  preview: LinkPreview;
}): ReactElement {
  const { t } = useTranslation();
  const { kind, inviter, groups } = preview;
  const [title, text] = wordsOf(preview, t);
  const name = kind === 'group' ? groups[0]?.title : inviter?.name;
  const face = name && kind !== 'signIn' && (
    <Avatar id={inviter?.id} name={name} size={84} />
  );
  return (
    <>
      <Welcome logo emblem={face} title={title} text={text} />
      {groups
        .filter(group => group.full)
        .map(group => (
          <NoticeStrip
            key={group.title}
            text={t(
              kind === 'group'
                ? 'invitations.link.full'
                : 'invitations.link.fullButJoin',
              { title: group.title },
            )}
          />
        ))}
    </>
  );
}
