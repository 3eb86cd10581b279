import { parseCoordinates, type Incident } from '@liftline/domain';
import { useState } from 'react';
import { z } from 'zod';
import { FormTextField } from '@/components/composite/FormFields';
import { ListRow } from '@/components/composite/ListRow';
import { SubmitButton } from '@/components/composite/SubmitButton';
import { Sheet } from '@/components/layout/Sheet';
import { IconTile } from '@/components/ui/IconTile';
import { Toggle } from '@/components/ui/Toggle';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useAdapters } from '@/providers/appScope';
import { useConfirmation } from '@/providers/DialogHost';
import { useToast } from '@/providers/ToastHost';
import { usePositionReport, usePositionSharing } from '../hooks/usePositionReporting';

interface PositionToolsProps {
  aircraft: NonNullable<Incident['aircraft']>;
}

const typedPositionSchema = z.object({ text: z.string() }).transform(({ text }, context) => {
  const result = parseCoordinates(text);
  if (result.kind === 'coordinates') {
    return result;
  }
  context.addIssue({
    code: 'custom',
    path: ['text'],
    message: result.kind === 'invalid' ? result.reason : 'Enter a latitude and a longitude',
  });
  return z.NEVER;
});

function PositionSheet({ aircraft, onClose }: PositionToolsProps & { onClose: () => void }) {
  const report = usePositionReport(aircraft.id, onClose);
  const { form, control, submitForm, formError } = useSchemaForm({
    schema: typedPositionSchema,
    defaultValues: { text: '' },
    mutation: report,
  });
  return (
    <Sheet
      title={`Position of ${aircraft.tailNumber}`}
      hasUnsavedInput={form.formState.isDirty}
      onClose={onClose}
      footer={
        <SubmitButton
          error={formError}
          label="Send position"
          isLoading={report.isPending}
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        control={control}
        name="text"
        label="Coordinates"
        hint="For example 39 44.35 N 104 59.42 W"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}

export function PositionTools({ aircraft }: PositionToolsProps) {
  const { location } = useAdapters();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isSharing, setIsSharing] = useState(false);

  function handleLocationUnavailable() {
    setIsSharing(false);
    showToast('Location is off. Allow it in your phone’s settings.', 'warning');
  }

  async function startSharing() {
    const isOnBoard = await requestConfirmation({
      title: `Are you on board ${aircraft.tailNumber}?`,
      message: `Until you go back from this incident, everyone sees your phone’s position as that of ${aircraft.tailNumber}.`,
      confirmLabel: 'I am on board',
    });
    if (!isOnBoard) {
      return;
    }
    if (await location.requestPermission()) {
      setIsSharing(true);
    } else {
      handleLocationUnavailable();
    }
  }

  const { hasLastReportFailed } = usePositionSharing(
    aircraft.id,
    isSharing,
    handleLocationUnavailable,
  );
  const sharingText = hasLastReportFailed
    ? 'Position not sent. Still trying.'
    : `Sharing as ${aircraft.tailNumber}`;
  const sharingTone = hasLastReportFailed ? 'danger' : 'success';

  return (
    <>
      <ListRow
        leading={<IconTile icon="navigate" />}
        title="Report position"
        subtitle="Type the crew’s coordinates"
        onPress={() => setIsSheetOpen(true)}
      />
      <ListRow
        leading={<IconTile icon="radio" tone={isSharing ? sharingTone : 'primary'} />}
        title="Share my position"
        subtitle={isSharing ? sharingText : 'Only if you are on board'}
        trailing={
          <Toggle
            label="Share my position"
            isOn={isSharing}
            onChange={(isOn) => (isOn ? void startSharing() : setIsSharing(false))}
          />
        }
      />
      {isSheetOpen && <PositionSheet aircraft={aircraft} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
