import { createContext, useCallback, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Notice } from '@/components/feedback/Notice';
import { createThemedStyles, RADII, SPACING } from '@/theme';
import { playErrorHaptic, playSuccessHaptic } from '@/utils/haptics';
import { useRequiredContext } from './useRequiredContext';

const TOAST_DURATION_MS = 4000;

type ToastTone = 'success' | 'warning' | 'danger';
type ShowToast = (message: string, tone?: ToastTone) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function ToastHost({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string; tone: ToastTone }>();

  const showToast = useCallback<ShowToast>((message, tone = 'success') => {
    setToast({ message, tone });
    AccessibilityInfo.announceForAccessibility(message);
    if (tone === 'success') {
      playSuccessHaptic();
    } else {
      playErrorHaptic();
    }
  }, []);

  useEffect(() => {
    const timer = toast && setTimeout(() => setToast(undefined), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View style={[styles.toast, { top: insets.top + SPACING.sm }]}>
          <Notice tone={toast.tone} message={toast.message} />
        </View>
      )}
    </ToastContext>
  );
}

export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastHost');
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    borderRadius: RADII.tile,
    boxShadow: colors.floatingShadow,
    pointerEvents: 'none',
  },
}));
