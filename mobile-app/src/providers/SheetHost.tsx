import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, useCallback, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRequiredContext } from './useRequiredContext';

/** Returns the function that unregisters the sheet. */
type RegisterOpenSheet = () => () => void;

const SheetContext = createContext<RegisterOpenSheet | null>(null);

/**
 * Draws sheets above `children`, and hides `children` from TalkBack while one is open. A sheet is in
 * the same window as the screens, and `accessibilityViewIsModal` has no effect on Android.
 */
export function SheetHost({ children }: { children: ReactNode }) {
  const [openSheetCount, setOpenSheetCount] = useState(0);

  const registerOpenSheet = useCallback<RegisterOpenSheet>(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, []);

  return (
    <SheetContext value={registerOpenSheet}>
      <BottomSheetModalProvider>
        <View
          // A collapsable view would exist only while it hides, which reparents the native screens.
          collapsable={false}
          importantForAccessibility={openSheetCount > 0 ? 'no-hide-descendants' : 'auto'}
          style={styles.screens}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetContext>
  );
}

/** Counts the calling sheet as open for as long as it is mounted and `isOpen` is true. */
export function useSheetRegistration(isOpen: boolean): void {
  const registerOpenSheet = useRequiredContext(SheetContext, 'SheetHost');
  useEffect(() => (isOpen ? registerOpenSheet() : undefined), [isOpen, registerOpenSheet]);
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
