import { i18n } from '../../i18n';
import { confirm, succeeds } from '../prompts';

export type Sent = Parameters<typeof succeeds>[0];

/** Asks first, and answers whether it is now deleted. */
export async function deleteIfSure(
  title: string,
  send: () => Sent,
): Promise<boolean> {
  const action = i18n.t('common.delete');
  const sure = await confirm({ title, action, destructive: true });
  return sure && succeeds(send());
}
