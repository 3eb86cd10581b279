import type { Coordinates } from '@liftline/domain';
import { useState } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import type { FieldProps } from '@/components/ui/FieldFrame';
import { PositionPicker } from '@/features/location/components/PositionPicker';
import { PositionField } from '../components/PositionField';

/**
 * Binds a position to a form. `positionField` goes in the form; while `positionPicker` is set, the
 * screen renders it in place of the form.
 */
export function usePositionField<Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
  name: FieldPathByValue<Values, Coordinates | null>,
  fieldProps: FieldProps,
) {
  const { field, fieldState } = useController({ control, name });
  const [isPicking, setIsPicking] = useState(false);
  const position: Coordinates | null = field.value ?? null;

  function confirmPosition({ lat, lng }: Coordinates) {
    field.onChange({ lat, lng });
    setIsPicking(false);
  }

  return {
    positionField: (
      <PositionField
        position={position}
        error={fieldState.error?.message}
        onPress={() => setIsPicking(true)}
        {...fieldProps}
      />
    ),
    positionPicker: isPicking && (
      <PositionPicker
        title={fieldProps.label}
        initialPin={position}
        onConfirm={confirmPosition}
        onBack={() => setIsPicking(false)}
      />
    ),
  };
}
