import {
  assignmentSchema,
  getRemainingEtaMinutes,
  getVehicleLabel,
  MAX_ETA_MINUTES,
  type AircraftOffer,
  type Assignment,
  type Incident,
} from '@liftline/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { OptionCard } from '@/components/composite/OptionCard';
import { Column, Row } from '@/components/layout/Flex';
import { AppText } from '@/components/ui/AppText';
import { ClockText } from '@/components/ui/ClockText';
import { GuardedButton } from '@/components/ui/GuardedButton';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Stepper } from '@/components/ui/Stepper';
import { TextButton } from '@/components/ui/TextButton';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { formatTravelDistance, joinParts } from '@/utils/formatText';
import { formatClockTime, formatMinutes } from '@/utils/formatTime';
import { useIncidentChange } from '../hooks/useIncidentActions';
import { ActionFailure } from './ActionFailure';

interface AssignmentFormProps {
  incident: Incident;
  offers: AircraftOffer[];
  onAssigned: () => void;
}

const COLLAPSED_OFFER_COUNT = 3;

const assignmentFormSchema = assignmentSchema.extend({
  etaMinutes: z.string().transform(Number).pipe(assignmentSchema.shape.etaMinutes),
});

function describeOffer({ aircraft, distanceMeters, suggestedEtaMinutes }: AircraftOffer): string {
  if (aircraft.incidentId) {
    return joinParts('Assigned now', aircraft.base);
  }
  return joinParts(
    aircraft.base,
    distanceMeters !== null && formatTravelDistance(distanceMeters, aircraft.mode),
    suggestedEtaMinutes !== null && `about ${formatMinutes(suggestedEtaMinutes)}`,
  );
}

function buildOfferValues(incident: Incident, offer: AircraftOffer | undefined) {
  const minutes =
    offer?.aircraft.id === incident.aircraftId
      ? getRemainingEtaMinutes(incident, Date.now())
      : offer?.suggestedEtaMinutes;
  return {
    aircraftId: offer?.aircraft.id,
    etaMinutes: minutes && minutes > 0 ? String(minutes) : '',
  };
}

export function AssignmentForm({ incident, offers, onAssigned }: AssignmentFormProps) {
  // The sheet covers the incident, so the user has seen no version after this one.
  const [{ version, aircraftId: expectedAircraftId }] = useState(incident);
  const assignment = useIncidentChange(
    incident,
    (values: Assignment) =>
      incident.status === 'requested'
        ? { kind: 'status', body: { ...values, status: 'accepted' }, version }
        : { kind: 'reassigned', body: { ...values, expectedAircraftId }, version },
    onAssigned,
  );
  const [isExpanded, setIsExpanded] = useState(false);
  const { form, control, submitForm, formError } = useSchemaForm({
    schema: assignmentFormSchema,
    defaultValues: buildOfferValues(
      incident,
      offers.find(({ aircraft }) => aircraft.id === incident.aircraftId) ?? offers[0],
    ),
    mutation: assignment,
  });
  const [aircraftId, etaText] = useWatch({ control, name: ['aircraftId', 'etaMinutes'] });

  const vehicleLabel = getVehicleLabel(incident.mode);
  const selectedOffer = offers.find(({ aircraft }) => aircraft.id === aircraftId);
  const visibleOffers = offers.filter(
    (offer, index) => isExpanded || index < COLLAPSED_OFFER_COUNT || offer === selectedOffer,
  );
  const eta = assignmentFormSchema.shape.etaMinutes.safeParse(etaText);
  const verb = incident.status === 'requested' ? 'Accept' : 'Update';

  return (
    <>
      <SectionLabel>{vehicleLabel}</SectionLabel>
      <Column role="radiogroup" aria-label={vehicleLabel}>
        {visibleOffers.map((offer) => (
          <OptionCard
            key={offer.aircraft.id}
            icon={incident.mode}
            title={offer.aircraft.tailNumber}
            subtitle={describeOffer(offer)}
            isSelected={offer === selectedOffer}
            onSelect={() =>
              offer !== selectedOffer && form.reset(buildOfferValues(incident, offer))
            }
          />
        ))}
      </Column>
      {visibleOffers.length < offers.length && (
        <Row justify="center">
          <TextButton label={`Show all ${offers.length}`} onPress={() => setIsExpanded(true)} />
        </Row>
      )}

      <SectionLabel>ETA to pickup</SectionLabel>
      <Column gap="none">
        <Stepper
          label="ETA minutes"
          unit="min"
          min={1}
          max={MAX_ETA_MINUTES}
          value={etaText}
          onChange={(text) => form.setValue('etaMinutes', text)}
        />
        {eta.success ? (
          <ClockText
            variant="secondary"
            align="center"
            formatText={(now) => `Arrives ${formatClockTime(now + eta.data * 60_000)}`}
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
        isLoading={assignment.isPending}
        onPress={submitForm}
      />
    </>
  );
}
