import {
  isSameHospital,
  SAME_HOSPITAL_MESSAGE,
  type IncidentRequest,
  type IncidentType,
  type IncidentUpdate,
  type NamedLocation,
} from '@liftline/domain';
import type { Knex } from 'knex';
import { createValidationError } from '../../errors';
import type { IncidentColumns, IncidentRow } from '../../repositories/incidents/incidentRows';
import { findVisiblePlace } from '../../repositories/places';

const PLACE_LABELS = {
  placeId: 'saved place',
  sendingHospitalId: 'sending hospital',
  receivingHospitalId: 'receiving hospital',
};
type PlaceIdField = keyof typeof PLACE_LABELS;

const INAPPLICABLE_FIELDS: Record<IncidentType, (keyof IncidentUpdate)[]> = {
  scene: [
    'sendingHospitalId',
    'sendingHospital',
    'receivingHospitalId',
    'receivingHospital',
    'transfer',
  ],
  interfacility: ['lat', 'address', 'placeId'],
};

/** Returns a copy of the saved place that `body[field]` names, or null if it names none. */
async function copySavedPlace(
  database: Knex,
  orgId: string,
  body: Partial<Record<PlaceIdField, string | null>>,
  field: PlaceIdField,
): Promise<NamedLocation | null> {
  const placeId = body[field];
  if (!placeId) {
    return null;
  }
  const place = await findVisiblePlace(database, orgId, placeId);
  if (!place) {
    throw createValidationError({
      [field]: `The ${PLACE_LABELS[field]} is no longer listed. Choose it again.`,
    });
  }
  if (field !== 'placeId' && place.kind !== 'hospital') {
    throw createValidationError({ [field]: 'Choose a hospital' });
  }
  const { id, name, lat, lng, address, notes } = place;
  return { id, name, lat, lng, address, notes };
}

function buildTransferColumns(
  sendingHospital: NamedLocation | null,
  receivingHospital: NamedLocation | null,
): IncidentColumns {
  if (
    !sendingHospital ||
    !receivingHospital ||
    isSameHospital(sendingHospital, receivingHospital)
  ) {
    throw createValidationError({ receivingHospitalId: SAME_HOSPITAL_MESSAGE });
  }
  const { lat, lng, address } = sendingHospital;
  return { lat, lng, address, sendingHospital, receivingHospital };
}

export async function resolveRequestLocation(
  database: Knex,
  orgId: string,
  request: IncidentRequest,
  previousPlaces: (NamedLocation | null)[] = [],
): Promise<IncidentColumns> {
  // A repeated request keeps the previous incident's copy, even of a place that was removed since.
  async function resolvePlace(body: Partial<Record<PlaceIdField, string>>, field: PlaceIdField) {
    const previousPlace = previousPlaces.find(
      (place) => place?.id !== undefined && place.id === body[field],
    );
    return previousPlace ?? copySavedPlace(database, orgId, body, field);
  }

  if (request.type === 'scene') {
    const { lat, lng, address } = request;
    return { lat, lng, address, place: await resolvePlace(request, 'placeId') };
  }
  return buildTransferColumns(
    request.sendingHospital ?? (await resolvePlace(request, 'sendingHospitalId')),
    request.receivingHospital ?? (await resolvePlace(request, 'receivingHospitalId')),
  );
}

export async function resolveUpdatedLocation(
  database: Knex,
  orgId: string,
  incident: IncidentRow,
  update: IncidentUpdate,
): Promise<IncidentColumns> {
  const inapplicableField = INAPPLICABLE_FIELDS[incident.type].find((field) => field in update);
  if (inapplicableField) {
    throw createValidationError({
      [inapplicableField]: `${inapplicableField} does not apply to an incident of type ${incident.type}`,
    });
  }

  if (incident.type === 'interfacility') {
    const savedSendingHospital = await copySavedPlace(database, orgId, update, 'sendingHospitalId');
    const savedReceivingHospital = await copySavedPlace(
      database,
      orgId,
      update,
      'receivingHospitalId',
    );
    return buildTransferColumns(
      update.sendingHospital ?? savedSendingHospital ?? incident.sendingHospital,
      update.receivingHospital ?? savedReceivingHospital ?? incident.receivingHospital,
    );
  }

  // The old address and place describe the old pin, so a moved pin does not keep them.
  const { lat = incident.lat, lng = incident.lng } = update;
  const hasPinMoved = lat !== incident.lat || lng !== incident.lng;
  const keepsPlace = !hasPinMoved && update.placeId === undefined;
  return {
    lat,
    lng,
    address: update.address ?? (hasPinMoved ? '' : incident.address),
    place: keepsPlace ? incident.place : await copySavedPlace(database, orgId, update, 'placeId'),
  };
}
