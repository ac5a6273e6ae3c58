import type { Chat } from '@kith/protocol';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm, succeeds } from '../../hooks/prompts';
import { connectionsApi } from '../../redux/features/circle/connectionsApi';
import { ChoiceRow } from '../ui/ChoiceRow';
import { Section } from '../ui/Section';

export function SharingSwitch({ chat }: { chat: Chat }): ReactElement {
  const { t } = useTranslation();
  const [setSharing, { isLoading }] = connectionsApi.useSetSharingMutation();

  async function toggle(): Promise<void> {
    const share = !chat.sharesNumber;
    // A slip of the thumb could not be taken back.
    const sure =
      !share ||
      (await confirm({
        icon: Phone,
        title: t('connect.sharing.question'),
        text: t('connect.sharing.explain'),
        action: t('connect.sharing.yes'),
      }));
    const params = { id: chat.id };
    if (sure) await succeeds(setSharing({ params, body: { share } }));
  }

  return (
    <Section note={t('connect.sharing.note')}>
      <ChoiceRow
        role="switch"
        icon={Phone}
        tint="green"
        title={t('connect.sharing.yes')}
        checked={Boolean(chat.sharesNumber)}
        aria-busy={isLoading}
        onPress={toggle}
      />
    </Section>
  );
}
