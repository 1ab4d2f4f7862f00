import { useState } from 'react';
import { useConfirmDiscard } from './use-confirm-discard';

/**
 * The open state of a sheet that holds a form. A native sheet reports a swipe only after it has
 * closed, so the form's state lives outside it and the sheet reopens if the user keeps the input.
 */
export function useFormSheet(isDirty: boolean, onClose: () => void) {
  const confirmDiscard = useConfirmDiscard();
  const [isOpen, setIsOpen] = useState(true);

  async function requestClose() {
    setIsOpen(false);
    if (!isDirty || (await confirmDiscard())) onClose();
    else setIsOpen(true);
  }

  return { isOpen, onClose: requestClose };
}
