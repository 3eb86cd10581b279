import { StyleSheet } from 'react-native';
import { SIZES, SPACING, type ColorName } from '@/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface TextAction {
  label: string;
  /** Replaces `label` for screen readers where it is ambiguous, such as "Edit". */
  accessibleLabel?: string;
  onPress: () => void;
}

export function TextButton({
  label,
  accessibleLabel = label,
  onPress,
  color = 'primary',
}: TextAction & { color?: ColorName }) {
  return (
    <Touchable aria-label={accessibleLabel} onPress={onPress} style={styles.button}>
      <AppText variant="label" color={color} align="right" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin gives a full touch target without making its row taller.
  button: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    marginVertical: -SPACING.sm,
    justifyContent: 'center',
  },
  label: { fontWeight: '700' },
});
