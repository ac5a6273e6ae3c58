import { useEffect, useState } from 'react';
import { Modal } from 'react-native';
import type * as Phone from './Overlay';
import { OverlayBody } from './OverlayBody';
import { useReturnFocus } from './useReturnFocus';

// A page can hold any number of modals, and each traps the focus while it is on top.
export const Overlay: typeof Phone.Overlay = function Overlay({
  label,
  onClose,
  children,
}) {
  useReturnFocus();
  // A modal that this one replaces gives the focus back as it goes, so this one comes after.
  const [visible, setVisible] = useState(false);
  useEffect(() => setVisible(true), []);
  return (
    <Modal
      transparent
      visible={visible}
      aria-label={label}
      onRequestClose={() => onClose()}
    >
      <OverlayBody>{children}</OverlayBody>
    </Modal>
  );
};

export const OverlayHost: typeof Phone.OverlayHost = ({ children }) => (
  <>{children}</>
);
