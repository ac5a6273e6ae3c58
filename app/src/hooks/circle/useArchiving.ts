import { useTranslation } from 'react-i18next';
import { useUpdateContactMutation } from '../../redux/features/circle/circleApi';
import type { NamedContact } from '../../redux/features/circle/circleSelectors';
import { succeeds, toast } from '../prompts';

/** Answers a function that archives a contact, or brings an archived one back. */
export function useArchiving(): (contact: NamedContact) => Promise<void> {
  const { t } = useTranslation();
  const [update] = useUpdateContactMutation();
  return async ({ userId, name, archived }) => {
    const change = { params: { userId }, body: { archived: !archived } };
    if (!(await succeeds(update(change)))) return;
    toast(
      t(archived ? 'circle.unarchivedName' : 'circle.archivedName', { name }),
    );
  };
}
