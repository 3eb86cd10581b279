import { coordinatesSchema, placeInputSchema } from '@liftline/domain';
import { z } from 'zod';
import { FormNameField, FormPickerField, FormTextField } from '@/components/composite/FormFields';
import { ErrorNotice } from '@/components/feedback/ErrorNotice';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import type { ScreenProps } from '@/navigation/routes';
import { useConfirmation } from '@/providers/DialogHost';
import { listOptions, PLACE_KIND_LABELS } from '@/utils/labels';
import { AdminFormLayout } from '../components/AdminFormLayout';
import { usePlaceRemoval, usePlaceSave } from '../hooks/usePlaces';
import { usePositionField } from '../hooks/usePositionField';

const placeFormSchema = placeInputSchema
  .omit({ lat: true, lng: true })
  .extend({ position: z.object(coordinatesSchema.shape, 'Set the position') })
  .transform(({ position, ...fields }) => ({ ...fields, ...position }));

export function PlaceFormScreen({ route }: ScreenProps<'PlaceForm'>) {
  const { kind, place } = route.params;
  const { name = '', address = '', notes = '' } = place ?? {};
  const requestConfirmation = useConfirmation();
  const save = usePlaceSave(place?.id);
  const removal = usePlaceRemoval();
  const { form, control, submitForm, formError } = useSchemaForm({
    schema: placeFormSchema,
    defaultValues: {
      kind,
      name,
      address,
      notes,
      position: place && { lat: place.lat, lng: place.lng },
    },
    mutation: save,
  });
  const { positionField, positionPicker } = usePositionField(control, 'position', {
    label: 'Position',
    isRequired: true,
  });
  useUnsavedChangesGuard({
    hasChanges: form.formState.isDirty,
    isDone: save.isSuccess || removal.isSuccess,
  });

  async function removePlace() {
    if (
      place &&
      (await requestConfirmation({
        title: `Remove ${name}?`,
        message: 'Past incidents keep their copy of it.',
        confirmLabel: 'Remove',
        isDestructive: true,
      }))
    ) {
      removal.mutate(place.id);
    }
  }

  if (positionPicker) {
    return positionPicker;
  }
  return (
    <AdminFormLayout
      title={place ? 'Edit place' : 'Add place'}
      isSaving={save.isPending}
      saveError={formError}
      onSave={submitForm}
    >
      <Card>
        <FormNameField control={control} name="name" label="Name" isRequired />
        <FormPickerField
          control={control}
          name="kind"
          label="Kind"
          isRequired
          options={listOptions(PLACE_KIND_LABELS)}
        />
        {positionField}
        <FormTextField
          control={control}
          name="address"
          label="Address"
          autoCapitalize="words"
          autoComplete="off"
          returnKeyType="next"
        />
        <FormTextField
          control={control}
          name="notes"
          label="Notes"
          hint="These fill in a request’s LZ notes."
          multiline
        />
      </Card>
      <ErrorNotice error={removal.error} onRetry={() => void removePlace()} />
      {place && (
        <Button
          isCompact
          variant="dangerOutline"
          icon="trash-outline"
          label="Remove place"
          isLoading={removal.isPending}
          onPress={() => void removePlace()}
        />
      )}
    </AdminFormLayout>
  );
}
