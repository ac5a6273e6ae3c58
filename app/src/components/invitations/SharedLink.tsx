import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLinkOrigin } from '../../hooks/invitations/useLinkOrigin';
import { copyAndSay, toast, toastError } from '../../hooks/prompts';
import { shareText } from '../../services/device/shareText';
import { space } from '../../theme';
import {
  hostIn,
  isLoopback,
  type JoinLink,
  webLink,
} from '../../utils/chats/inviteLinks';
import { Button } from '../ui/Button';
import { NoticeStrip } from '../ui/NoticeStrip';
import { QrCard } from '../ui/QrCard';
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
        <View style={[styles.text, styles.buttons]}>
          <Button
            icon={Share2}
            title={t('common.share')}
            onPress={share}
            style={styles.button}
          />
          <Button
            kind="outline"
            icon={Copy}
            title={t('common.copy')}
            onPress={() => copyAndSay(url)}
            style={styles.button}
          />
        </View>
        <Text variant="preview" color="quiet" center style={styles.text}>
          {explanation}
        </Text>
        <Text
          variant="caption"
          color="quiet"
          center
          selectable
          style={styles.text}
        >
          {url}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  link: { alignItems: 'center', gap: space.md, padding: space.lg },
  text: { width: '100%', maxWidth: 420 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});
