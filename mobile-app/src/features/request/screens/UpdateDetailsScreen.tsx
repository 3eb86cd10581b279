import {
  canRepeatRequest,
  formatDegreesMinutes,
  getIncidentStateLabel,
  isActionAllowedInState,
  type Incident,
  type IncidentUpdate,
} from '@liftline/domain';
import { useState } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { LabeledValues } from '@/components/composite/LabeledValues';
import { TitledCard } from '@/components/composite/TitledCard';
import { Notice } from '@/components/feedback/Notice';
import { LoadingScreen } from '@/components/layout/LoadingScreen';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ActionFailure } from '@/features/incidents/components/ActionFailure';
import { useIncident } from '@/features/incidents/hooks/useIncident';
import { useIncidentChange } from '@/features/incidents/hooks/useIncidentActions';
import { useBackButton } from '@/hooks/useBackButton';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { useAppNavigation, type ScreenProps } from '@/navigation/routes';
import { useSession } from '@/providers/userScope';
import type { RequestValues } from '@/store/draftStore';
import { ContactSection } from '../components/details/ContactSection';
import { SceneSection } from '../components/details/SceneSection';
import { StakeholderSection } from '../components/details/StakeholderSection';
import { SubmitDetailsButton } from '../components/details/SubmitDetailsButton';
import { TransferSection } from '../components/details/TransferSection';
import { LocationStep } from '../components/LocationStep';
import { useDraftActions } from '../hooks/useDraftActions';
import { useRequestForm, useRequestFormContext } from '../hooks/useRequestForm';
import { buildIncidentUpdate, buildRequestDetails } from '../requestBody';
import { convertIncidentToValues } from '../requestValues';

function LocationCard({ onEdit }: { onEdit: () => void }) {
  const { control } = useRequestFormContext();
  const [pin, address, sendingHospital, receivingHospital] = useWatch({
    control,
    name: ['pin', 'address', 'sendingHospital', 'receivingHospital'],
  });
  return (
    <TitledCard icon="location" title="Location" onEdit={onEdit}>
      <LabeledValues
        values={{
          Pin: pin && formatDegreesMinutes(pin),
          Address: address,
          'Sending hospital': sendingHospital?.name,
          'Receiving hospital': receivingHospital?.name,
        }}
      />
    </TitledCard>
  );
}

/** Replaces the send button once the incident takes no updates. The edits can go into a new request. */
function ExpiredUpdateBar({ incident }: { incident: Incident }) {
  const { requestAgain } = useDraftActions();
  const canRequestAgain = canRepeatRequest(useSession(), incident);
  return (
    <>
      <Notice
        tone="danger"
        title={getIncidentStateLabel(incident)}
        message="This incident can no longer be updated."
      />
      {canRequestAgain && (
        <SubmitDetailsButton
          label="Request again with these details"
          onSubmit={(values) => void requestAgain(incident, values)}
        />
      )}
    </>
  );
}

function UpdateDetailsForm({
  incident,
  editedValues,
}: {
  incident: Incident;
  editedValues?: RequestValues;
}) {
  const navigation = useAppNavigation();
  // Changes are measured from the values at opening, so that later edits by others are not undone.
  const [initialValues] = useState(() => convertIncidentToValues(incident));
  const form = useRequestForm(editedValues ?? initialValues);
  const [version] = useState(incident.version);
  const detailsUpdate = useIncidentChange(incident, (body: IncidentUpdate) => ({
    kind: 'details_updated',
    body,
    version,
  }));
  const [isEditingLocation, setIsEditingLocation] = useState(false);
  const closeLocation = () => setIsEditingLocation(false);

  useBackButton(closeLocation, isEditingLocation);
  useUnsavedChangesGuard({
    hasChanges: form.formState.isDirty || editedValues !== undefined,
    isDone: detailsUpdate.isSuccess || incident.nextIncidentId !== null,
  });

  function sendUpdate(values: RequestValues) {
    const update = buildIncidentUpdate(
      buildRequestDetails(initialValues),
      buildRequestDetails(values),
    );
    if (update) {
      detailsUpdate.mutate(update);
    } else {
      navigation.goBack();
    }
  }

  const footer = (
    <>
      <ActionFailure
        incident={incident}
        error={detailsUpdate.error}
        onRetry={() => void form.handleSubmit(sendUpdate)()}
      />
      <SubmitDetailsButton
        label="Send update"
        isLoading={detailsUpdate.isPending}
        onSubmit={sendUpdate}
      />
    </>
  );

  return (
    <FormProvider {...form}>
      {isEditingLocation ? (
        <LocationStep
          header={
            <ScreenHeader title="Location" subtitle={incident.number} onBack={closeLocation} />
          }
          nextLabel="Next"
          onNext={closeLocation}
        />
      ) : (
        <Screen
          header={
            <ScreenHeader
              title="Update details"
              subtitle={incident.number}
              onBack={() => navigation.goBack()}
            />
          }
          footer={
            isActionAllowedInState(incident, 'updateIncidentDetails') ? (
              footer
            ) : (
              <ExpiredUpdateBar incident={incident} />
            )
          }
        >
          <LocationCard onEdit={() => setIsEditingLocation(true)} />
          <StakeholderSection isInitiallyExpanded={false} />
          <SceneSection />
          <TransferSection />
          <ContactSection />
        </Screen>
      )}
    </FormProvider>
  );
}

export function UpdateDetailsScreen({ route }: ScreenProps<'UpdateDetails'>) {
  const { incidentId, editedValues } = route.params;
  const incidentQuery = useIncident(incidentId);
  return incidentQuery.data ? (
    <UpdateDetailsForm incident={incidentQuery.data} editedValues={editedValues} />
  ) : (
    <LoadingScreen title="Update details" query={incidentQuery} />
  );
}
