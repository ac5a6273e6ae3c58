import type { Chat } from '@kith/protocol';
import Copy from 'lucide-react-native/icons/copy';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { copyAndSay } from '../../hooks/chats/copyAndSay';
import { succeeds } from '../../hooks/chats/succeeds';
import { confirm, toast, toastError } from '../../hooks/prompts';
import { useAppSelector } from '../../hooks/redux';
import { groupsApi } from '../../redux/features/groups/groupsApi';
import { selectServerAddress } from '../../redux/features/session/sessionSelectors';
import { serverOrigin } from '../../services/device/serverOrigin';
import { shareText } from '../../services/device/shareText';
import { space } from '../../theme';
import { inviteLink } from '../../utils/chats/inviteLinks';
import { ChatAvatar } from '../chats/ChatAvatar';
import { QR_FACE_SIZE, QrCard } from '../ui/QrCard';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

export function InviteLink({
  chat,
  code,
}: {
  chat: Chat;
  code: string;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { id, title } = chat;
  const link = inviteLink(
    serverOrigin(useAppSelector(selectServerAddress)),
    code,
  );
  const [revokeInvite] = groupsApi.useRevokeInviteMutation();

  const share = (): Promise<void> =>
    shareText(t('groups.invite.message', { title, link })).then(outcome => {
      if (outcome === 'copied') toast(t('common.copied'));
    }, toastError);

  async function revoke(): Promise<void> {
    const sure = await confirm({
      title: t('groups.invite.revokeTitle'),
      text: t('groups.invite.revokeText'),
      action: t('groups.invite.revokeConfirm'),
      destructive: true,
    });
    if (sure) await succeeds(revokeInvite({ params: { id } }));
  }

  return (
    <>
      <View style={styles.link}>
        <QrCard
          value={link}
          label={t('groups.invite.qr')}
          face={<ChatAvatar chat={chat} size={QR_FACE_SIZE} />}
        />
        <Text
          variant="section"
          color="pink"
          center
          selectable
          style={styles.text}
        >
          {link}
        </Text>
        <Text variant="preview" color="quiet" center style={styles.text}>
          {t('groups.invite.explain')}
        </Text>
      </View>
      <Section close>
        <Row
          icon={Copy}
          tint="blue"
          title={t('common.copy')}
          onPress={() => copyAndSay(link)}
        />
        <Row
          icon={Share2}
          tint="green"
          title={t('common.share')}
          onPress={share}
        />
      </Section>
      <Section close>
        <Row
          icon={Link2Off}
          tint="red"
          color="red"
          title={t('groups.invite.revoke')}
          onPress={revoke}
        />
      </Section>
    </>
  );
}

const useStyles = makeStyles(() => ({
  link: { alignItems: 'center', gap: space.md, padding: space.lg },
  text: { width: '100%', maxWidth: 420 },
}));
