import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '@/components/layout/Flex';
import { createThemedStyles, SPACING } from '@/theme';

interface SignedOutLayoutProps {
  header: ReactNode;
  children: ReactNode;
}

// Keeps the submit button, under the last field, above the keyboard.
const KEYBOARD_CLEARANCE = 150;

export function SignedOutLayout({ header, children }: SignedOutLayoutProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        {header}
        <Column gap="lg" style={styles.form}>
          {children}
        </Column>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  form: { paddingHorizontal: SPACING.xxl, paddingVertical: SPACING.xxxl },
}));
