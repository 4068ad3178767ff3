import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

interface ModalState {
  isOpen: boolean;
  open: () => void;
  close: () => void;
}

/** `open` also dismisses the keyboard, which would cover the modal. */
export function useModalState(): ModalState {
  const [isOpen, setIsOpen] = useState(false);
  const open = useCallback(() => {
    Keyboard.dismiss();
    setIsOpen(true);
  }, []);
  const close = useCallback(() => setIsOpen(false), []);
  return { isOpen, open, close };
}
