import { useMutation } from '@tanstack/react-query';
import { useToast } from '@/providers/ToastHost';
import { useApi } from '@/providers/userScope';

export function usePasswordChange(onChanged: () => void) {
  const showToast = useToast();
  return useMutation({
    mutationFn: useApi().account.changePassword,
    onSuccess: () => {
      showToast('Password changed');
      onChanged();
    },
  });
}
