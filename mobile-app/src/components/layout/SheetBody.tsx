import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IsInsideSheetContext } from '@/components/ui/BaseInput';
import { SPACING } from '@/theme';
import { BottomBar } from './BottomBar';

interface SheetBodyProps {
  footer: ReactNode;
  children: ReactNode;
}

/**
 * A sheet's scrolling content and its fixed footer. The library's `footerComponent` is not used,
 * because it always overlays the scroll view and can cover the focused input.
 */
export function SheetBody({ footer, children }: SheetBodyProps) {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const [footerHeight, setFooterHeight] = useState(0);

  // The library sizes the sheet by its scroll content, so the content's padding includes the footer.
  const paddingBottom = (footer ? footerHeight : insets.bottom) + SPACING.lg;
  // The footer overlaps that padding. With the keyboard open, the scroll view ends above it instead.
  const footerOverlap = isKeyboardVisible ? 0 : footerHeight;

  return (
    <IsInsideSheetContext value>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View style={[styles.content, { paddingBottom }]}>{children}</View>
      </BottomSheetScrollView>
      {footer ? (
        <View style={{ marginTop: -footerOverlap }}>
          <BottomBar onHeightChange={setFooterHeight}>{footer}</BottomBar>
        </View>
      ) : null}
    </IsInsideSheetContext>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingTop: SPACING.sm, paddingHorizontal: SPACING.lg },
});
