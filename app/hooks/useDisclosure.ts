import {useCallback, useState} from 'react';

export interface Disclosure {
  isOpen: boolean;
  open: () => void;
  close: () => void;
}

/** The open state of a dialog or sheet, with stable callbacks. */
export function useDisclosure(): Disclosure {
  const [isOpen, setIsOpen] = useState(false);
  const open = useCallback(() => setIsOpen(true), []);
  const close = useCallback(() => setIsOpen(false), []);
  return {isOpen, open, close};
}
