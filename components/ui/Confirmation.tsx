import { useState, type ComponentProps, type ReactNode } from 'react';

import ConfirmDialog from './ConfirmDialog';

type ConfirmationProps = Omit<ComponentProps<typeof ConfirmDialog>, 'isOpen' | 'onClose'> & {
  /** Renders the control that asks the question. */
  children(askForConfirmation: () => void): ReactNode;
};

export default function Confirmation({ children, ...dialogProps }: ConfirmationProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {children(() => setIsOpen(true))}
      <ConfirmDialog {...dialogProps} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
