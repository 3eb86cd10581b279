import {
  assignmentSchema,
  getRemainingEtaMinutes,
  type AircraftOffer,
  type Assignment,
  type Incident,
} from '@liftline/domain';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useIncidentChange } from './useIncidentActions';

export const assignmentFormSchema = assignmentSchema.extend({
  etaMinutes: z.string().transform(Number).pipe(assignmentSchema.shape.etaMinutes),
});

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

/** The form that accepts or reassigns `incident`. `offers` is empty until the fleet has loaded. */
export function useAssignmentForm(
  incident: Incident,
  offers: AircraftOffer[],
  onAssigned: () => void,
) {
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
  const defaultOffer =
    offers.find(({ aircraft }) => aircraft.id === incident.aircraftId) ?? offers[0];
  const { form, control, submitForm, formError } = useSchemaForm({
    schema: assignmentFormSchema,
    defaultValues: buildOfferValues(incident, defaultOffer),
    mutation: assignment,
  });
  const aircraftId = useWatch({ control, name: 'aircraftId' });

  // The first offer can arrive after the form has taken its default values.
  useEffect(() => {
    if (!aircraftId && defaultOffer) {
      form.reset(buildOfferValues(incident, defaultOffer));
    }
  }, [aircraftId, defaultOffer, form, incident]);

  function selectOffer(offer: AircraftOffer) {
    if (offer.aircraft.id !== aircraftId) {
      form.reset(buildOfferValues(incident, offer));
    }
  }

  return {
    control,
    selectedOffer: aircraftId
      ? offers.find(({ aircraft }) => aircraft.id === aircraftId)
      : defaultOffer,
    selectOffer,
    submitForm,
    formError,
    isSending: assignment.isPending,
  };
}

export type AssignmentForm = ReturnType<typeof useAssignmentForm>;
