import { Modal, ScrollView } from 'react-native';
import { Column } from '@/components/layout/Flex';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { createThemedStyles, RADII, SPACING } from '@/theme';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmDialogProps {
  confirmation: Confirmation;
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({ confirmation, onAnswer }: ConfirmDialogProps) {
  const styles = useStyles();
  const { title, message, confirmLabel, cancelLabel = 'Go back', isDestructive } = confirmation;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => onAnswer(false)}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.content} bounces={false}>
        <Column role="alertdialog" aria-label={title} gap="xl" style={styles.dialog}>
          <Column gap="sm">
            <AppText role="heading" variant="sheetTitle">
              {title}
            </AppText>
            <AppText color="secondaryText">{message}</AppText>
          </Column>
          <Column gap="sm">
            <Button
              variant={isDestructive ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={() => onAnswer(true)}
            />
            <Button variant="outline" label={cancelLabel} onPress={() => onAnswer(false)} />
          </Column>
        </Column>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xxl,
    paddingVertical: 56,
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    alignSelf: 'center',
    padding: SPACING.xxl,
    borderRadius: RADII.sheet,
    backgroundColor: colors.card,
  },
}));
