import { hasDraftContent } from '@/features/request/hooks/useDraftActions';
import { useConfirmation } from '@/providers/DialogHost';
import { useUserScope } from '@/providers/userScope';
import { formatCount } from '@/utils/formatText';

export function useSignOut(): () => Promise<void> {
  const { api, draftStore, messageQueueStore, endSession } = useUserScope();
  const requestConfirmation = useConfirmation();

  function listConsequences(): string[] {
    const { draft } = draftStore.getState();
    const unsentCount = messageQueueStore.getState().queue.length;
    const consequences = [];
    if (draft?.isLocked) {
      consequences.push(
        'Your last request is not confirmed, and may have reached the comm center. Call them before anyone sends it again.',
      );
    } else if (draft && hasDraftContent(draft)) {
      consequences.push('Your draft request will be deleted.');
    }
    if (unsentCount > 0) {
      consequences.push(`${formatCount(unsentCount, 'unsent message')} will be deleted.`);
    }
    return [...consequences, 'This phone will stop getting your alerts.'];
  }

  return async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Sign out?',
      message: listConsequences().join('\n\n'),
      confirmLabel: 'Sign out',
      cancelLabel: 'Stay signed in',
      isDestructive: true,
    });
    if (isConfirmed) {
      // Sign-out must work offline. The server then keeps a session whose token no longer exists.
      api.account.revokeSession().catch(() => undefined);
      await endSession('signed_out');
    }
  };
}
