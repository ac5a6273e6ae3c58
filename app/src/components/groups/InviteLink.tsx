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
import { QrCode } from '../ui/QrCode';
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
        <View style={styles.poster}>
          <View style={styles.face}>
            <ChatAvatar chat={chat} size={76} />
          </View>
          <View style={styles.panel}>
            <QrCode value={link} label={t('groups.invite.qr')} />
          </View>
        </View>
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

const useStyles = makeStyles(colors => ({
  link: { alignItems: 'center', gap: space.md, padding: space.lg },
  poster: {
    alignItems: 'center',
    padding: space.lg,
    borderRadius: 36,
    backgroundColor: colors.accent,
  },
  face: {
    zIndex: 1,
    marginBottom: -42,
    padding: space.xs,
    borderRadius: 42,
    backgroundColor: colors.white,
  },
  panel: {
    padding: space.md,
    paddingTop: 42,
    borderRadius: 26,
    backgroundColor: colors.white,
  },
  text: { width: '100%', maxWidth: 420 },
}));
