import type { IncidentRequestBody, IncidentUpdate, NamedLocation } from '@liftline/domain';
import type { RequestDetails } from '@/features/incidents/components/RequestSummary';
import type { Draft, RequestValues } from '@/store/draftStore';
import { detailsSchema } from './detailsSchema';

/** Returns the request as the incident will hold it. `values` must have passed steps 2 and 3. */
export function buildRequestDetails(values: RequestValues): RequestDetails {
  const { type, pin, sendingHospital, receivingHospital } = values;
  const { turndown, ...sections } = { ...detailsSchema.parse(values), mode: values.mode };
  if (type === 'scene' && pin) {
    const place = pin.place?.id ? pin.place : null;
    return {
      ...sections,
      lat: pin.lat,
      lng: pin.lng,
      address: values.address.trim(),
      place,
      sendingHospital: null,
      receivingHospital: null,
    };
  }
  if (type === 'interfacility' && sendingHospital && receivingHospital) {
    const { lat, lng, address } = sendingHospital;
    // A facility typed before the type changed to a transfer would contradict its destination.
    const stakeholder = { ...sections.stakeholder, receivingFacility: '' };
    return {
      ...sections,
      stakeholder,
      lat,
      lng,
      address,
      place: null,
      sendingHospital,
      receivingHospital,
    };
  }
  throw new Error(`values has no location for type ${type}`);
}

function buildSendingFields(hospital: NamedLocation | null) {
  return hospital?.id
    ? { sendingHospitalId: hospital.id }
    : { sendingHospital: hospital ?? undefined };
}

function buildReceivingFields(hospital: NamedLocation | null) {
  return hospital?.id
    ? { receivingHospitalId: hospital.id }
    : { receivingHospital: hospital ?? undefined };
}

function buildPinFields({ lat, lng, place }: RequestDetails) {
  return { lat, lng, placeId: place?.id };
}

export function buildRequestBody({ clientId, payload }: Draft): IncidentRequestBody {
  const details = buildRequestDetails(payload);
  const { address, sendingHospital, receivingHospital, stakeholder, scene, contact, transfer } =
    details;
  const commonFields = {
    clientId,
    transportOrgId: payload.transportOrgId,
    mode: payload.mode,
    stakeholder,
    scene,
    contact,
    priorTurndown: detailsSchema.parse(payload).turndown,
    previousIncidentId: payload.previousIncident?.id,
  };
  return transfer
    ? {
        ...commonFields,
        type: 'interfacility',
        transfer,
        ...buildSendingFields(sendingHospital),
        ...buildReceivingFields(receivingHospital),
      }
    : { ...commonFields, type: 'scene', address, ...buildPinFields(details) };
}

function keepIfChanged<Value>(previous: Value, next: Value): Value | undefined {
  return JSON.stringify(previous) === JSON.stringify(next) ? undefined : next;
}

function pickChangedFields<Section extends object>(
  previous: Section | null,
  next: Section | null,
): Partial<Section> | undefined {
  const changedEntries = Object.entries(next ?? {}).filter(
    ([field, value]) => previous?.[field as keyof Section] !== value,
  );
  return changedEntries.length > 0
    ? (Object.fromEntries(changedEntries) as Partial<Section>)
    : undefined;
}

function buildLocationUpdate(previous: RequestDetails, next: RequestDetails): IncidentUpdate {
  if (next.transfer) {
    return {
      ...keepIfChanged(
        buildSendingFields(previous.sendingHospital),
        buildSendingFields(next.sendingHospital),
      ),
      ...keepIfChanged(
        buildReceivingFields(previous.receivingHospital),
        buildReceivingFields(next.receivingHospital),
      ),
    };
  }
  // The server clears the address of a moved pin unless one is sent with it.
  const pinFields = keepIfChanged(buildPinFields(previous), buildPinFields(next));
  return pinFields
    ? { ...pinFields, address: next.address }
    : { address: keepIfChanged(previous.address, next.address) };
}

/** Returns only the changed fields, so that the other party's edits survive, or undefined if none. */
export function buildIncidentUpdate(
  previous: RequestDetails,
  next: RequestDetails,
): IncidentUpdate | undefined {
  const update = {
    ...buildLocationUpdate(previous, next),
    stakeholder: pickChangedFields(previous.stakeholder, next.stakeholder),
    scene: pickChangedFields(previous.scene, next.scene),
    contact: pickChangedFields(previous.contact, next.contact),
    transfer: pickChangedFields(previous.transfer, next.transfer),
  };
  return Object.values(update).some((value) => value !== undefined) ? update : undefined;
}
