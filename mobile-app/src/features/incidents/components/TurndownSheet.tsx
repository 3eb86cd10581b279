import { categorizedReasonSchema, type CategorizedReason, type Incident } from '@liftline/domain';
import { FormPickerField, FormTextField } from '@/components/composite/FormFields';
import { Sheet } from '@/components/layout/Sheet';
import { Button } from '@/components/ui/Button';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useConfirmation } from '@/providers/DialogHost';
import { CATEGORY_LABELS, listOptions } from '@/utils/labels';
import { useIncidentChange } from '../hooks/useIncidentActions';
import { ActionFailure } from './ActionFailure';

interface TurndownSheetProps {
  incident: Incident;
  onClose: () => void;
}

/** Takes the reason for declining a request or for aborting a mission. */
export function TurndownSheet({ incident, onClose }: TurndownSheetProps) {
  const turndown = useIncidentChange(
    incident,
    ({ category, reason }: CategorizedReason) =>
      incident.status === 'requested'
        ? {
            kind: 'status',
            body: { status: 'declined', declineCategory: category, declineReason: reason },
          }
        : { kind: 'aborted', body: { category, reason } },
    onClose,
  );
  const requestConfirmation = useConfirmation();
  const [verb, actionLabel] =
    incident.status === 'requested' ? ['Decline', 'Decline request'] : ['Abort', 'Abort mission'];

  const { form, control, submitForm, formError } = useSchemaForm({
    schema: categorizedReasonSchema,
    defaultValues: { category: undefined, reason: '' },
    mutation: turndown,
    confirmSubmission: () =>
      requestConfirmation({
        title: `${verb} ${incident.number}?`,
        message: `${incident.requestingOrg.name} is alerted at once. This can’t be undone.`,
        confirmLabel: verb,
        isDestructive: true,
      }),
  });

  return (
    <Sheet
      title={`${verb} ${incident.number}`}
      subtitle="The requester and the next operator see your reason."
      hasUnsavedInput={form.formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <ActionFailure incident={incident} error={formError} onRetry={submitForm} />
          <Button
            variant="danger"
            label={actionLabel}
            isLoading={turndown.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <FormPickerField
        control={control}
        name="category"
        label="Category"
        isRequired
        options={listOptions(CATEGORY_LABELS)}
      />
      <FormTextField control={control} name="reason" label="Reason" isRequired multiline />
    </Sheet>
  );
}
