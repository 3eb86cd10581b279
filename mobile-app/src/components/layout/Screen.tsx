import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ConnectionBanner } from '@/components/feedback/ConnectionBanner';
import { getHeightBelowCaret } from '@/components/ui/FieldFrame';
import { createThemedStyles, SPACING } from '@/theme';
import { BottomBar } from './BottomBar';

interface ScreenProps {
  header: ReactNode;
  /** The main action, in a bar that stays above the safe area and the keyboard. */
  footer?: ReactNode;
  /** False for content that fills the screen or scrolls by itself, such as a map or a list. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** The frame of every signed-in screen: header, connection banner, content and bottom bar. */
export function Screen({ header, footer, isScrollable = true, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const [footerHeight, setFooterHeight] = useState(0);

  const bottomBar = footer ? (
    <BottomBar onHeightChange={setFooterHeight}>{footer}</BottomBar>
  ) : null;

  // The open keyboard covers the bottom safe area, so both layouts subtract that inset.
  if (!isScrollable) {
    return (
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={footer ? -insets.bottom : 0}
        style={styles.screen}
      >
        {header}
        <ConnectionBanner />
        <View style={styles.screen}>{children}</View>
        {bottomBar}
      </KeyboardAvoidingView>
    );
  }
  return (
    <View style={styles.screen}>
      {header}
      <ConnectionBanner />
      <KeyboardAwareScrollView
        // The library measures this offset from the keyboard to the caret, not to the field's edge.
        bottomOffset={footerHeight + SPACING.sm + getHeightBelowCaret(fontScale)}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        contentContainerStyle={[
          styles.content,
          !footer && { paddingBottom: insets.bottom + SPACING.lg },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>{bottomBar}</KeyboardStickyView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { gap: SPACING.md, padding: SPACING.lg },
}));
