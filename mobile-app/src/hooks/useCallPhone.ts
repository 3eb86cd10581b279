import { Linking } from 'react-native';
import { useToast } from '@/providers/ToastHost';
import { buildPhoneUrl, formatPhone } from '@/utils/phone';

/** Returns a function that opens the dialer, or shows the number on a device without one. */
export function useCallPhone(): (phone: string) => void {
  const showToast = useToast();
  return (phone) => {
    Linking.openURL(buildPhoneUrl(phone)).catch(() =>
      showToast(`Call not placed. Dial ${formatPhone(phone)}.`, 'warning'),
    );
  };
}
