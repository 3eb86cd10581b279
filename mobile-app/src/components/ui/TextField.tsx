import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { BaseInput, type BaseInputProps } from './BaseInput';
import { FieldFrame, useFieldStyles, type FieldProps } from './FieldFrame';
import { Icon, type IconName } from './Icon';

export interface TextFieldProps extends FieldProps, Omit<BaseInputProps, 'style'> {
  icon?: IconName;
  /** Shown inside the box, after the text. */
  trailing?: ReactNode;
  /** Shown between the label and the box, such as chips that fill the field. */
  shortcuts?: ReactNode;
  /** Uses the card color, for a field that stands directly on the page or the header. */
  isRaised?: boolean;
}

export function TextField({
  label,
  isLabelHidden,
  isRequired,
  hint,
  error,
  icon,
  trailing,
  shortcuts,
  isRaised,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldFrame
      label={label}
      isLabelHidden={isLabelHidden}
      isRequired={isRequired}
      hint={hint}
      error={error}
    >
      {shortcuts}
      <View
        style={[
          styles.box,
          isRaised && styles.raisedBox,
          isFocused && styles.focusedBox,
          error !== undefined && styles.invalidBox,
        ]}
      >
        {icon && <Icon name={icon} />}
        <BaseInput
          aria-label={label}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}
