import { useMutation, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useToast } from '@/providers/ToastHost';

interface AdminMutationOptions<Input, Result> {
  sendChange: (input: Input) => Promise<Result>;
  /** The queries that the change outdates. */
  queryKey: QueryKey;
  successMessage?: string;
  onSuccess?: (result: Result) => void;
}

export function useAdminMutation<Input, Result>({
  sendChange,
  queryKey,
  successMessage,
  onSuccess,
}: AdminMutationOptions<Input, Result>) {
  const queryClient = useQueryClient();
  const showToast = useToast();
  return useMutation({
    mutationFn: sendChange,
    onSuccess: (result) => {
      if (successMessage) {
        showToast(successMessage);
      }
      onSuccess?.(result);
    },
    // A call that timed out may still have been carried out.
    onSettled: () => void queryClient.invalidateQueries({ queryKey }),
  });
}
