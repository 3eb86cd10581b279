import {
  isSameHospital,
  SAME_HOSPITAL_MESSAGE,
  type IncidentRequest,
  type NamedLocation,
} from '@liftline/domain';
import type { Knex } from 'knex';
import { createValidationError } from '../../errors';
import type { IncidentColumns } from '../../repositories/incidents/incidentRows';
import { findVisiblePlace } from '../../repositories/places';

type PlaceIdField = 'placeId' | 'sendingHospitalId' | 'receivingHospitalId';

/** Returns a copy of the saved place that `body[field]` names, or undefined if it names none. */
async function copySavedPlace(
  database: Knex,
  orgId: string,
  body: Partial<Record<PlaceIdField, string | null>>,
  field: PlaceIdField,
): Promise<NamedLocation | undefined> {
  const placeId = body[field];
  if (!placeId) {
    return undefined;
  }
  const place = await findVisiblePlace(database, orgId, placeId);
  if (!place) {
    throw createValidationError({ [field]: 'This saved place is not available. Choose another.' });
  }
  if (field !== 'placeId' && place.kind !== 'hospital') {
    throw createValidationError({ [field]: 'Choose a hospital' });
  }
  const { id, name, lat, lng, address, notes } = place;
  return { id, name, lat, lng, address, notes };
}

function buildTransferColumns(
  sendingHospital: NamedLocation | undefined,
  receivingHospital: NamedLocation | undefined,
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
): Promise<IncidentColumns> {
  if (request.type === 'scene') {
    const { lat, lng, address } = request;
    return { lat, lng, address, place: await copySavedPlace(database, orgId, request, 'placeId') };
  }
  return buildTransferColumns(
    request.sendingHospital ??
      (await copySavedPlace(database, orgId, request, 'sendingHospitalId')),
    request.receivingHospital ??
      (await copySavedPlace(database, orgId, request, 'receivingHospitalId')),
  );
}
