import { setStringAsync } from 'expo-clipboard';
import { useToast } from '@/providers/ToastHost';

export function useCopyText(): (text: string, successMessage: string) => void {
  const showToast = useToast();
  return (text, successMessage) => {
    setStringAsync(text).then(
      () => showToast(successMessage),
      () => showToast('Couldn’t copy. Try again.', 'danger'),
    );
  };
}
