import { useState } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { IconButton } from '@/components/ui/IconButton';
import { PickerField, type PickerFieldProps } from '@/components/ui/PickerField';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { formatPhone } from '@/utils/phone';

/** Binds a control to a field of a react-hook-form form. */
interface FieldBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

export interface FormTextFieldProps<Values extends FieldValues, Output>
  extends FieldBinding<Values, Output>, TextFieldProps {
  /** Applied to the text as it is typed. */
  formatText?: (text: string) => string;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  formatText = String,
  onChangeText,
  ...fieldProps
}: FormTextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={formatText(value)}
      onChangeText={(text) => {
        onChange(formatText(text));
        onChangeText?.(text);
      }}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}

export function FormNameField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
) {
  return <FormTextField autoCapitalize="words" autoComplete="off" autoCorrect={false} {...props} />;
}

export function FormEmailField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
) {
  return (
    <FormTextField
      icon="mail-outline"
      placeholder="name@agency.org"
      keyboardType="email-address"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function FormPhoneField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
) {
  return (
    <FormTextField
      icon="call-outline"
      keyboardType="phone-pad"
      autoComplete="tel"
      formatText={formatPhone}
      {...props}
    />
  );
}

export function FormPasswordField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      icon="lock-closed-outline"
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          variant="muted"
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? 'Hide password' : 'Show password'}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}

export function FormPickerField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FieldBinding<Values, Output> & Omit<PickerFieldProps, 'value' | 'onChange'>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <PickerField
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
