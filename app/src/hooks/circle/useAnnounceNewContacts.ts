import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../prompts';
import { useContacts } from './useContacts';

/** Names whoever joins the Circle while its component is shown. */
export function useAnnounceNewContacts(): void {
  const { t } = useTranslation();
  const contacts = useContacts().currentData;
  const known = useRef<Set<string>>(null);
  useEffect(() => {
    if (!contacts) return;
    for (const { userId, name } of contacts) {
      if (known.current?.has(userId) === false) {
        toast(t('connect.connected', { name }));
      }
    }
    known.current = new Set(contacts.map(contact => contact.userId));
  }, [contacts, t]);
}
