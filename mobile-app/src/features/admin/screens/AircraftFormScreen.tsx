import {
  aircraftFieldsSchema,
  coordinatesSchema,
  MODE_LABELS,
  type Aircraft,
} from '@liftline/domain';
import { z } from 'zod';
import { FormPickerField, FormTextField } from '@/components/composite/FormFields';
import { Card } from '@/components/ui/Card';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import type { ScreenProps } from '@/navigation/routes';
import { listOptions } from '@/utils/labels';
import { AdminFormLayout } from '../components/AdminFormLayout';
import { useAircraftSave } from '../hooks/useAircraftChanges';
import { usePositionField } from '../hooks/usePositionField';

const aircraftFormSchema = aircraftFieldsSchema
  .pick({ tailNumber: true, mode: true, base: true })
  .extend({
    position: coordinatesSchema.nullable(),
    cruiseSpeedKnots: z.preprocess(
      (text: string) => (text.trim() === '' ? null : Number(text)),
      aircraftFieldsSchema.shape.cruiseSpeedKnots,
    ),
  })
  .transform(({ position, ...fields }) => ({
    ...fields,
    baseLat: position?.lat,
    baseLng: position?.lng,
  }));

function buildFormValues(aircraft: Partial<Aircraft> = {}): z.input<typeof aircraftFormSchema> {
  const {
    tailNumber = '',
    mode = 'rotor',
    base = '',
    baseLat = null,
    baseLng = null,
    cruiseSpeedKnots,
  } = aircraft;
  const position = baseLat === null || baseLng === null ? null : { lat: baseLat, lng: baseLng };
  return { tailNumber, mode, base, position, cruiseSpeedKnots: String(cruiseSpeedKnots ?? '') };
}

export function AircraftFormScreen({ route }: ScreenProps<'AircraftForm'>) {
  const { aircraft } = route.params;
  const save = useAircraftSave(aircraft?.id);
  const { form, control, submitForm, formError } = useSchemaForm({
    schema: aircraftFormSchema,
    defaultValues: buildFormValues(aircraft),
    mutation: save,
  });
  const { positionField, positionPicker } = usePositionField(control, 'position', {
    label: 'Base position',
    hint: 'Puts the nearest aircraft first.',
  });
  const lockedMode = aircraft?.incidentId ? aircraft.mode : undefined;
  useUnsavedChangesGuard({ hasChanges: form.formState.isDirty, isDone: save.isSuccess });

  if (positionPicker) {
    return positionPicker;
  }
  return (
    <AdminFormLayout
      title={aircraft ? `Edit ${aircraft.tailNumber}` : 'Add aircraft'}
      isSaving={save.isPending}
      saveError={formError}
      onSave={submitForm}
    >
      <Card>
        <FormTextField
          control={control}
          name="tailNumber"
          label="Tail number"
          isRequired
          hint="For a ground vehicle, its unit number."
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormPickerField
          control={control}
          name="mode"
          label="Mode"
          isRequired
          hint={lockedMode && 'The mode can’t change during a mission.'}
          options={listOptions(MODE_LABELS, lockedMode && [lockedMode])}
        />
        <FormTextField
          control={control}
          name="base"
          label="Base"
          isRequired
          autoCapitalize="words"
        />
        {positionField}
        <FormTextField
          control={control}
          name="cruiseSpeedKnots"
          label="Cruise speed in knots"
          hint="With the base position, suggests an ETA."
          keyboardType="number-pad"
        />
      </Card>
    </AdminFormLayout>
  );
}
