import { memo } from 'react';
import { AttachButton } from '../media/AttachButton';
import { WishButton } from '../wishes/WishButton';

interface Props {
  chatId: string;
  quotedMessageId: string | null;
  readCaption(): string;
  onAttached(): void;
  onWishSent(): void;
}

/** The buttons before the input, which no key renders again. */
export const ComposerTools = memo(function ComposerTools({
  readCaption,
  onAttached,
  onWishSent,
  ...place
}: Props) {
  return (
    <>
      <AttachButton {...place} readCaption={readCaption} onSent={onAttached} />
      <WishButton {...place} onSent={onWishSent} />
    </>
  );
});
