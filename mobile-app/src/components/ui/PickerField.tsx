import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { SPACING, useColors } from '@/theme';
import type { Option } from '@/utils/labels';
import { AppText } from './AppText';
import { FieldFrame, useFieldStyles, type FieldProps } from './FieldFrame';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface PickerFieldProps extends FieldProps {
  options: Option<string>[];
  value: string | undefined;
  onChange: (value: string) => void;
}

const EMPTY_OPTION = { value: '', label: 'Choose…' };

export function PickerField({ options, value = '', onChange, ...fieldProps }: PickerFieldProps) {
  const fieldStyles = useFieldStyles();
  const colors = useColors();
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  const boxStyle = [
    fieldStyles.box,
    styles.box,
    fieldProps.error !== undefined && fieldStyles.invalidBox,
  ];
  // The iOS picker is a wheel, too tall to stay open. Elsewhere it is a one-line dropdown.
  const isWheel = Platform.OS === 'ios';

  const picker = (
    <Picker
      accessibilityLabel={fieldProps.label}
      mode="dropdown"
      selectedValue={value}
      onValueChange={(nextValue) => onChange(nextValue)}
      dropdownIconColor={colors.secondaryText}
      itemStyle={{ color: colors.text }}
      style={!isWheel && fieldStyles.input}
    >
      {(selectedOption ? options : [EMPTY_OPTION, ...options]).map((option) => (
        <Picker.Item
          key={option.value}
          value={option.value}
          label={option.label}
          // Android would color the dropdown by the system's theme, not the app's.
          style={{ color: colors.text, backgroundColor: colors.inputFill }}
        />
      ))}
    </Picker>
  );

  function toggleWheel() {
    Keyboard.dismiss();
    setIsWheelOpen(!isWheelOpen);
  }

  const selectedLabel = (selectedOption ?? EMPTY_OPTION).label;
  return (
    <FieldFrame {...fieldProps}>
      {isWheel ? (
        <Touchable
          aria-label={fieldProps.label}
          aria-valuetext={selectedLabel}
          aria-expanded={isWheelOpen}
          onPress={toggleWheel}
          style={boxStyle}
        >
          <AppText grow color={selectedOption ? 'text' : 'placeholderText'}>
            {selectedLabel}
          </AppText>
          <Icon name={isWheelOpen ? 'chevron-up' : 'chevron-down'} />
        </Touchable>
      ) : (
        <View style={boxStyle}>{picker}</View>
      )}
      {isWheelOpen && picker}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ box: { paddingRight: SPACING.md } });
