import Camera from 'lucide-react-native/icons/camera';
import Smile from 'lucide-react-native/icons/smile';
import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslate } from '../../context/LanguageContext';
import type { Attaching } from '../../hooks/media/useAttaching';
import { useSteady } from '../../hooks/useSteady';
import { enterSends } from '../../services/device/enterSends';
import { hasCamera } from '../../services/device/pickers';
import { useLargeText } from '../../theme/useLargeText';
import { IconButton } from '../ui/IconButton';
import { PlainView } from '../ui/plain';
import { WishButton } from '../wishes/WishButton';
import { EmojiGridSheet } from './EmojiGrid';

interface Props {
  chatId: string;
  quotedMessageId: string | null;
  /** Text takes the room of all but the emoji. */
  writing: boolean;
  onEmoji(emoji: string): void;
  onPick: Attaching['pick'];
  onWishSent(): void;
}

/** The buttons inside the pill. A phone's keyboard has its own emoji. */
export const ComposerTools = memo(function ComposerTools({
  writing,
  onEmoji,
  onPick,
  onWishSent,
  ...place
}: Props) {
  const t = useTranslate();
  const [desktop] = useState(enterSends);
  // Large text needs the room, and the camera is under Attach too.
  const roomy = !useLargeText();
  const [choosing, setChoosing] = useState(false);
  const takePhoto = useSteady(() => onPick('camera'));
  const choose = useSteady(() => setChoosing(true));
  return (
    <>
      {/* Kept while unseen, so that a send has nothing to make anew. */}
      <PlainView style={writing ? styles.unseen : styles.row}>
        <WishButton {...place} onSent={onWishSent} />
        {roomy && hasCamera && (
          <IconButton
            icon={Camera}
            color="quiet"
            label={t('media.sources.camera')}
            onPress={takePhoto}
          />
        )}
      </PlainView>
      {desktop && (roomy || writing) && (
        <IconButton
          icon={Smile}
          color="quiet"
          label={t('media.emoji')}
          onPress={choose}
        />
      )}
      {choosing && (
        <EmojiGridSheet
          title={t('media.emoji')}
          onClose={() => setChoosing(false)}
          onPick={emoji => {
            setChoosing(false);
            onEmoji(emoji);
          }}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  unseen: { display: 'none' },
});
