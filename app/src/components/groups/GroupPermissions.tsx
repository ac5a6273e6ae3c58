import type { Chat } from '@kith/protocol';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { succeeds } from '../../hooks/prompts';
import { useServerHasLevel } from '../../hooks/useServerHasLevel';
import { groupsApi } from '../../redux/features/groups/groupsApi';
import { ChoiceRow } from '../ui/ChoiceRow';
import { Section } from '../ui/Section';

const RULES = [
  ['onlyAdminsPost', Megaphone, 'amber'],
  ['onlyAdminsPin', Pin, 'pink'],
] as const;

/** For admins: what they keep to themselves. */
export function GroupPermissions({
  chat,
}: {
  chat: Chat;
}): ReactElement | null {
  const { t } = useTranslation();
  const [update] = groupsApi.useUpdateGroupMutation();
  if (!useServerHasLevel(2) || chat.role !== 'admin') return null;
  return (
    <Section title={t('groupRules.permissions')} note={t('groupRules.note')}>
      {RULES.map(([rule, icon, tint]) => (
        <ChoiceRow
          key={rule}
          role="switch"
          icon={icon}
          tint={tint}
          title={t(`groupRules.${rule}`)}
          checked={Boolean(chat[rule])}
          onPress={() =>
            succeeds(
              update({
                params: { id: chat.id },
                body: { [rule]: !chat[rule] },
              }),
            )
          }
        />
      ))}
    </Section>
  );
}
