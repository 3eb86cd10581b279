import type { Incident } from '@liftline/domain';
import { snakeCase } from 'es-toolkit';

// An incident is read as one JSON value, which pg parses several times faster than 40 columns.

const STORED_FIELDS: (keyof Incident)[] = [
  'id',
  'number',
  'clientId',
  'version',
  'requestingOrgId',
  'transportOrgId',
  'createdBy',
  'type',
  'mode',
  'status',
  'lat',
  'lng',
  'address',
  'place',
  'sendingHospital',
  'receivingHospital',
  'stakeholder',
  'scene',
  'contact',
  'transfer',
  'aircraftId',
  'etaMinutes',
  'declineReason',
  'declineCategory',
  'abort',
  'priorTurndown',
  'turndowns',
  'previousIncidentId',
];
const TIMESTAMP_FIELDS: (keyof Incident)[] = [
  'estimatedArrivalAt',
  'createdAt',
  'updatedAt',
  'closedAt',
];

function buildTimestampColumn(field: string): string {
  return `to_char(${snakeCase(field)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "${field}"`;
}

/** Turns a query of at most one row into a JSON object, or null. */
function buildJsonObject(query: string): string {
  return `(select to_json(record) from (${query}) as record)`;
}

function buildJsonArray(query: string): string {
  return `array(select record from (${query}) as record)`;
}

function buildOrganizationContact(idColumn: string): string {
  return buildJsonObject(
    `select id, name, dispatch_phone as "dispatchPhone" from organizations where id = ${idColumn}`,
  );
}

const STORED_COLUMNS = [
  ...STORED_FIELDS.map((field) => `${snakeCase(field)} as "${field}"`),
  ...TIMESTAMP_FIELDS.map(buildTimestampColumn),
].join(', ');

const AIRCRAFT = buildJsonObject(`
  select id, incidents.tail_number as "tailNumber",
    case when position_incident_id = incidents.id and closed_at is null then position end as position
  from aircraft where id = incidents.aircraft_id`);

const PENDING_ACKNOWLEDGEMENTS = buildJsonArray(`
  select org_id as "orgId", cause, ${buildTimestampColumn('createdAt')}
  from pending_acknowledgements where incident_id = incidents.id`);

const EVENTS = buildJsonArray(`
  select id, incident_id as "incidentId", kind, status, by_user_id as "byUserId",
    by_user_name as "byUserName", by_org_id as "byOrgId", ${buildTimestampColumn('at')}, lat, lng,
    event_data as "eventData"
  from incident_events where incident_id = incidents.id order by sequence`);

/** The row of `incidents`, and whether it awaits an acknowledgement. */
export const INCIDENT_ROW_JSON = buildJsonObject(`
  select ${STORED_COLUMNS}, tail_number as "tailNumber",
    exists (select from pending_acknowledgements where incident_id = incidents.id)
      as "awaitsAcknowledgement"`);

/** The API's form. One statement reads the related rows too, so all belong to one version. */
export const INCIDENT_JSON = buildJsonObject(`
  select ${STORED_COLUMNS},
    place ->> 'id' as "placeId",
    sending_hospital ->> 'id' as "sendingHospitalId",
    receiving_hospital ->> 'id' as "receivingHospitalId",
    ${buildOrganizationContact('requesting_org_id')} as "requestingOrg",
    ${buildOrganizationContact('transport_org_id')} as "transportOrg",
    (select id from incidents as next where previous_incident_id = incidents.id) as "nextIncidentId",
    ${AIRCRAFT} as aircraft,
    ${PENDING_ACKNOWLEDGEMENTS} as "pendingAcknowledgements",
    ${EVENTS} as events`);
