import type { Chat } from '@kith/protocol';
import Copy from 'lucide-react-native/icons/copy';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { copyAndSay } from '../../hooks/chats/copyAndSay';
import { succeeds } from '../../hooks/chats/succeeds';
import { confirm, toast, toastError } from '../../hooks/prompts';
import { useAppSelector } from '../../hooks/redux';
import { groupsApi } from '../../redux/features/groups/groupsApi';
import { selectServerAddress } from '../../redux/features/session/sessionSelectors';
import { serverOrigin } from '../../services/device/serverOrigin';
import { shareText } from '../../services/device/shareText';
import { radius, space } from '../../theme';
import { inviteLink } from '../../utils/chats/inviteLinks';
import { QrCode } from '../ui/QrCode';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

export function InviteLink({
  chat: { id, title },
  code,
}: {
  chat: Chat;
  code: string;
}): ReactElement {
  const { t } = useTranslation();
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
        <View style={styles.code}>
          <QrCode value={link} label={t('groups.invite.qr')} />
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
      <Row
        icon={Copy}
        title={t('common.copy')}
        onPress={() => copyAndSay(link)}
      />
      <Row icon={Share2} title={t('common.share')} onPress={share} />
      <Row
        icon={Link2Off}
        color="red"
        title={t('groups.invite.revoke')}
        onPress={revoke}
      />
    </>
  );
}

const styles = StyleSheet.create({
  link: { alignItems: 'center', gap: space.md, padding: space.xl },
  code: { overflow: 'hidden', borderRadius: radius.card },
  text: { width: '100%', maxWidth: 420 },
});
