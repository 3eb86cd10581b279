import { useWindowDimensions, View } from 'react-native';
import { createThemedStyles, SIZES, TEXT_STYLES } from '@/theme';
import { playSelectionHaptic } from '@/utils/haptics';
import { AppText } from './AppText';
import { BaseInput, type BaseInputProps } from './BaseInput';
import { IconButton } from './IconButton';

interface StepperProps extends Pick<BaseInputProps, 'ref'> {
  label: string;
  /** The number as typed. The form validates it. */
  value: string;
  onChange: (value: string) => void;
  /** `min` and `max` limit the buttons only. */
  min: number;
  max: number;
  unit?: string;
}

const DIGIT_WIDTH = 17;

export function Stepper({ label, value, onChange, min, max, unit, ref }: StepperProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const maxLength = String(max).length;

  function stepBy(increment: number) {
    playSelectionHaptic();
    onChange(String(Math.min(max, Math.max(min, (Number.parseInt(value, 10) || 0) + increment))));
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        variant="tinted"
        icon="remove"
        label={`Decrease ${label}`}
        onPress={() => stepBy(-1)}
      />
      <View style={styles.stepper}>
        <BaseInput
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          placeholder="–"
          keyboardType="number-pad"
          maxLength={maxLength}
          selectTextOnFocus
          style={[styles.input, { width: maxLength * DIGIT_WIDTH * fontScale }]}
        />
        {unit ? <AppText variant="title">{unit}</AppText> : null}
      </View>
      <IconButton
        variant="tinted"
        icon="add"
        label={`Increase ${label}`}
        onPress={() => stepBy(1)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  input: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    padding: 0,
    fontSize: TEXT_STYLES.largeTitle.fontSize,
    fontWeight: '700',
    textAlign: 'center',
    color: colors.text,
  },
}));
