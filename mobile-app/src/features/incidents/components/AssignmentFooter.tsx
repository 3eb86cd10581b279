import { MAX_ETA_MINUTES, type Incident } from '@liftline/domain';
import { useController } from 'react-hook-form';
import { Column } from '@/components/layout/Flex';
import { AppText } from '@/components/ui/AppText';
import { ClockText } from '@/components/ui/ClockText';
import { GuardedButton } from '@/components/ui/GuardedButton';
import { Stepper } from '@/components/ui/Stepper';
import { formatClockTime } from '@/utils/formatTime';
import { assignmentFormSchema, type AssignmentForm } from '../hooks/useAssignmentForm';
import { ActionFailure } from './ActionFailure';

interface AssignmentFooterProps {
  incident: Incident;
  verb: string;
  form: AssignmentForm;
}

/** The ETA stays beside the button, so that it cannot be sent while scrolled out of view. */
export function AssignmentFooter({ incident, verb, form }: AssignmentFooterProps) {
  const { control, selectedOffer, submitForm, formError, isSending } = form;
  const {
    field: { value: etaText, onChange: setEtaText },
  } = useController({ control, name: 'etaMinutes' });
  const eta = assignmentFormSchema.shape.etaMinutes.safeParse(etaText);

  return (
    <>
      <Column gap="none">
        <Stepper
          label="ETA minutes"
          unit="min"
          min={1}
          max={MAX_ETA_MINUTES}
          value={etaText}
          onChange={setEtaText}
        />
        {eta.success ? (
          <ClockText
            variant="secondary"
            align="center"
            formatText={(now) =>
              `ETA to pickup · Arrives ${formatClockTime(now + eta.data * 60_000)}`
            }
          />
        ) : (
          <AppText variant="secondary" color="dangerText" align="center">
            {eta.error.issues[0]?.message}
          </AppText>
        )}
      </Column>
      <ActionFailure incident={incident} error={formError} onRetry={submitForm} />
      {!selectedOffer && (
        <AppText variant="secondary" color="dangerText" align="center">
          Your choice is no longer available. Choose another.
        </AppText>
      )}
      <GuardedButton
        label={selectedOffer ? `${verb} with ${selectedOffer.aircraft.tailNumber}` : verb}
        isDisabled={!selectedOffer || !eta.success}
        isLoading={isSending}
        onPress={submitForm}
      />
    </>
  );
}
