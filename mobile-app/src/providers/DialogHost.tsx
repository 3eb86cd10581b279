import { createContext, useCallback, useState, type ReactNode } from 'react';
import { ConfirmDialog, type Confirmation } from '@/components/feedback/ConfirmDialog';
import { useRequiredContext } from './useRequiredContext';

type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;

interface OpenDialog extends Confirmation {
  resolve: (isConfirmed: boolean) => void;
}

const DialogContext = createContext<RequestConfirmation | null>(null);

export function DialogHost({ children }: { children: ReactNode }) {
  const [dialogQueue, setDialogQueue] = useState<OpenDialog[]>([]);
  const [currentDialog] = dialogQueue;

  const requestConfirmation = useCallback<RequestConfirmation>(
    (confirmation) =>
      new Promise((resolve) => setDialogQueue((queue) => [...queue, { ...confirmation, resolve }])),
    [],
  );

  function handleAnswer(isConfirmed: boolean) {
    setDialogQueue((queue) => queue.filter((dialog) => dialog !== currentDialog));
    currentDialog?.resolve(isConfirmed);
  }

  return (
    <DialogContext value={requestConfirmation}>
      {children}
      {currentDialog && <ConfirmDialog confirmation={currentDialog} onAnswer={handleAnswer} />}
    </DialogContext>
  );
}

/** Returns a function that shows the app's dialog and resolves to the user's answer. */
export function useConfirmation(): RequestConfirmation {
  return useRequiredContext(DialogContext, 'DialogHost');
}
