import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useConfirmation } from '@/providers/DialogHost';

export function useDiscardConfirmation(): () => Promise<boolean> {
  const requestConfirmation = useConfirmation();
  return () =>
    requestConfirmation({
      title: 'Discard your changes?',
      message: 'What you entered hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
}

/** Asks before a screen with unsaved input closes, and closes the screen once `isDone` is true. */
export function useUnsavedChangesGuard({
  hasChanges,
  isDone,
}: {
  hasChanges: boolean;
  isDone: boolean;
}): void {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();

  usePreventRemove(hasChanges && !isDone, ({ data }) => {
    void confirmDiscard().then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  // goBack closes the top screen, which is another one if an alert was opened meanwhile.
  const shouldClose = useIsFocused() && isDone;
  useEffect(() => {
    if (shouldClose) {
      navigation.goBack();
    }
  }, [shouldClose, navigation]);
}
