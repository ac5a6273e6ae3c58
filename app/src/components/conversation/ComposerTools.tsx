import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { AttachButton } from '../media/AttachButton';
import { PlainView } from '../ui/plain';
import { WishButton } from '../wishes/WishButton';

interface Props {
  chatId: string;
  quotedMessageId: string | null;
  /** They stay mounted, to take what is pasted or dropped. */
  hidden: boolean;
  readCaption(): string;
  onAttached(): void;
  onWishSent(): void;
}

/** The buttons before the input, which no key renders again. */
export const ComposerTools = memo(function ComposerTools({
  hidden,
  readCaption,
  onAttached,
  onWishSent,
  ...place
}: Props) {
  return (
    <PlainView style={[styles.tools, hidden && styles.hidden]}>
      <AttachButton {...place} readCaption={readCaption} onSent={onAttached} />
      <WishButton {...place} onSent={onWishSent} />
    </PlainView>
  );
});

const styles = StyleSheet.create({
  tools: { flexDirection: 'row' },
  hidden: { display: 'none' },
});
