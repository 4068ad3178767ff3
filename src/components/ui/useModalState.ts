import { useState } from 'react';
import { Keyboard } from 'react-native';

interface ModalState {
  isOpen: boolean;
  open: () => void;
  close: () => void;
}

/** The state of a modal above a form. Opening it dismisses the keyboard, which would cover it. */
export function useModalState(): ModalState {
  const [isOpen, setIsOpen] = useState(false);
  return {
    isOpen,
    open() {
      Keyboard.dismiss();
      setIsOpen(true);
    },
    close: () => setIsOpen(false),
  };
}
