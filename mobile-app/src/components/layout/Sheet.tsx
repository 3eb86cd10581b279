import {
  BottomSheetBackdrop,
  BottomSheetModal,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { useBackButton } from '@/hooks/useBackButton';
import { useDiscardConfirmation } from '@/hooks/useUnsavedChangesGuard';
import { useSheetRegistration } from '@/providers/SheetHost';
import { createThemedStyles, RADII, SPACING } from '@/theme';
import { Column, Row } from './Flex';
import { SheetBody } from './SheetBody';

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Called after the user dismisses the sheet. The parent then stops rendering it. */
  onClose: () => void;
  /** While true, a swipe or a tap outside does not close the sheet, and closing asks first. */
  hasUnsavedInput?: boolean;
  /** The main action, in a bar that stays above the safe area and the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps & { pressBehavior?: 'none' }) {
  return (
    <BottomSheetBackdrop
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Close sheet"
      {...props}
    />
  );
}

function InertBackdrop(props: BottomSheetBackdropProps) {
  return <Backdrop pressBehavior="none" {...props} />;
}

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function Handle() {
  return <View style={useStyles().handle} />;
}

/** Keeps VoiceOver from reading the screen behind the sheet. */
function ModalContainer({ children }: PropsWithChildren) {
  return (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, containerStyles.container]}>
      {children}
    </View>
  );
}

/** A bottom sheet that is open for as long as it is rendered. */
export function Sheet({
  title,
  subtitle,
  onClose,
  hasUnsavedInput = false,
  footer,
  children,
}: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isScreenFocused = useIsFocused();
  const confirmDiscard = useDiscardConfirmation();
  const sheetRef = useRef<BottomSheetModal>(null);
  const isMountedRef = useRef(false);

  // A sheet is drawn above every screen, so it closes when an alert opens another one.
  useEffect(() => {
    Keyboard.dismiss();
    if (isScreenFocused) {
      sheetRef.current?.present();
    } else {
      sheetRef.current?.dismiss();
    }
  }, [isScreenFocused]);

  // The library's own cleanup leaves a sheet on screen if its opening animation has not begun.
  useLayoutEffect(() => {
    const sheet = sheetRef.current;
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      sheet?.dismiss();
    };
  }, []);

  // After an unmount, onDismiss follows the animation, when the parent may show another sheet.
  function handleDismiss() {
    if (isMountedRef.current) {
      onClose();
    }
  }

  async function closeSheet() {
    if (!hasUnsavedInput || (await confirmDiscard())) {
      onClose();
    }
  }

  useBackButton(() => void closeSheet());
  useSheetRegistration(isScreenFocused);

  return (
    <BottomSheetModal
      ref={sheetRef}
      onDismiss={handleDismiss}
      topInset={insets.top + SPACING.sm}
      enablePanDownToClose={!hasUnsavedInput}
      // Dragging the content would take the gesture from a picker wheel.
      enableContentPanningGesture={false}
      keyboardBlurBehavior="restore"
      containerComponent={ModalContainer}
      backdropComponent={hasUnsavedInput ? InertBackdrop : Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      // By default the sheet is one accessibility element, which hides its controls.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
    >
      <View role="dialog" aria-label={title} style={styles.dialog}>
        <SheetBody footer={footer}>
          <Row align="flex-start">
            <Column grow gap="none">
              <AppText role="heading" variant="sheetTitle" numberOfLines={2}>
                {title}
              </AppText>
              {subtitle ? (
                <AppText variant="secondary" numberOfLines={3}>
                  {subtitle}
                </AppText>
              ) : null}
            </Column>
            <View style={styles.closeButton}>
              <IconButton
                variant="muted"
                icon="close"
                label="Close"
                onPress={() => void closeSheet()}
              />
            </View>
          </Row>
          {children}
        </SheetBody>
      </View>
    </BottomSheetModal>
  );
}

const containerStyles = StyleSheet.create({ container: { pointerEvents: 'box-none' } });

const useStyles = createThemedStyles((colors) => ({
  background: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: SPACING.sm,
    borderRadius: RADII.round,
    backgroundColor: colors.inputBorder,
  },
  dialog: { flexGrow: 1, flexShrink: 1 },
  closeButton: { margin: -SPACING.sm },
}));
