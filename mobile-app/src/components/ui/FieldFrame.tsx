import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createThemedStyles, RADII, SIZES, SPACING, TEXT_STYLES } from '@/theme';
import { AppText } from './AppText';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  isRequired?: boolean;
  hint?: string;
  error?: string;
}

const FRAME_GAP = 6;
const CARET_TO_BOX_BOTTOM = 16;

/** Returns the distance from the bottom of a field's caret to that of a one-line error or hint. */
export function getHeightBelowCaret(fontScale: number): number {
  return CARET_TO_BOX_BOTTOM + FRAME_GAP + TEXT_STYLES.secondary.lineHeight * fontScale;
}

export function FieldLabel({ label, isRequired }: Pick<FieldProps, 'label' | 'isRequired'>) {
  return (
    <AppText variant="label" accessibilityHint={isRequired ? 'Required' : undefined}>
      {label}
      {isRequired && (
        <AppText variant="label" color="dangerText">
          {' *'}
        </AppText>
      )}
    </AppText>
  );
}

/** A label above a control, and its error or hint beneath. */
export function FieldFrame({
  label,
  isLabelHidden,
  isRequired,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }) {
  const styles = useFieldStyles();
  useAnnouncement(error);
  return (
    <View style={styles.frame}>
      {!isLabelHidden && <FieldLabel label={label} isRequired={isRequired} />}
      {children}
      {error ? (
        <AppText role="alert" variant="secondary" color="dangerText">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? <AppText variant="secondary">{hint}</AppText> : null}
    </View>
  );
}

export const useFieldStyles = createThemedStyles((colors) => ({
  frame: { gap: FRAME_GAP },
  box: {
    minHeight: SIZES.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.inputFill,
  },
  raisedBox: { backgroundColor: colors.card },
  focusedBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.dangerText },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.input - 2,
    paddingLeft: 0,
    paddingRight: SPACING.sm,
    borderWidth: 0,
    fontSize: 16,
    color: colors.text,
    backgroundColor: 'transparent',
  },
  multilineInput: { maxHeight: 140, paddingTop: 14, paddingBottom: 14 },
}));
