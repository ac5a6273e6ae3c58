import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { copyAndSay, toast, toastError } from '../../hooks/prompts';
import { useLinkOrigin } from '../../hooks/invitations/useLinkOrigin';
import { shareText } from '../../services/device/shareText';
import { space } from '../../theme';
import {
  hostIn,
  isLoopback,
  type JoinLink,
  webLink,
} from '../../utils/chats/inviteLinks';
import { NoticeStrip } from '../ui/NoticeStrip';
import { QrCard } from '../ui/QrCard';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

interface Props {
  link: JoinLink;
  explanation: string;
  /** What is shared around the link. */
  message(link: string): string;
  face?: ReactNode;
}

/** A link to hand out: its QR code, and ways to send it. */
export function SharedLink({
  link,
  explanation,
  message,
  face,
}: Props): ReactElement {
  const { t } = useTranslation();
  const origin = useLinkOrigin();
  const url = webLink(origin, link);
  const share = (): Promise<void> =>
    shareText(message(url)).then(outcome => {
      if (outcome === 'copied') toast(t('common.copied'));
    }, toastError);
  return (
    <>
      {isLoopback(origin) && (
        <NoticeStrip text={t('invitations.local', { host: hostIn(origin) })} />
      )}
      <View style={styles.link}>
        <QrCard value={url} label={t('invitations.qr')} face={face} />
        <Text variant="note" color="pink" center selectable style={styles.text}>
          {url}
        </Text>
        <Text variant="preview" color="quiet" center style={styles.text}>
          {explanation}
        </Text>
      </View>
      <Section close>
        <Row
          icon={Copy}
          tint="blue"
          title={t('common.copy')}
          onPress={() => copyAndSay(url)}
        />
        <Row
          icon={Share2}
          tint="green"
          title={t('common.share')}
          onPress={share}
        />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  link: { alignItems: 'center', gap: space.md, padding: space.lg },
  text: { width: '100%', maxWidth: 420 },
});
