import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  listAircraftOffers,
  MAX_ETA_MINUTES,
  type Aircraft,
  type Coordinates,
  type Incident,
  type Page,
  type StatusChange,
} from '@liftline/domain';
import type { CallApi } from '../apiClient';

const REPORTS_PER_LEG = 10;
const DEFAULT_ETA_MINUTES = 18;

interface MissionOptions {
  callApi: CallApi;
  stepMs: number;
  onStatus: (incident: Incident) => void;
}

/** Answers a request as a comm center would, and flies it to Closed. Rejects if it is cancelled. */
export async function flyMission(
  request: Incident,
  { callApi, stepMs, onStatus }: MissionOptions,
): Promise<void> {
  const incidentPath = `/incidents/${request.id}`;

  async function changeStatus(change: StatusChange): Promise<Incident> {
    await sleep(stepMs);
    const incident = await callApi<Incident>('POST', `${incidentPath}/status`, change);
    onStatus(incident);
    return incident;
  }

  async function flyLeg(aircraft: Aircraft, origin: Coordinates, destination: Coordinates) {
    for (let reportIndex = 0; reportIndex <= REPORTS_PER_LEG; reportIndex += 1) {
      const fraction = reportIndex / REPORTS_PER_LEG;
      await callApi('POST', `/aircraft/${aircraft.id}/position`, {
        lat: origin.lat + (destination.lat - origin.lat) * fraction,
        lng: origin.lng + (destination.lng - origin.lng) * fraction,
      });
      await sleep(stepMs / 4);
    }
  }

  await callApi('POST', `${incidentPath}/acknowledgement`, { version: request.version });
  const { items: fleet } = await callApi<Page<Aircraft>>('GET', '/aircraft');
  const [offer] = listAircraftOffers(fleet, request);
  if (!offer) {
    await changeStatus({
      status: 'declined',
      declineCategory: 'no_aircraft',
      declineReason: 'Every unit is on a mission',
    });
    return;
  }

  const { aircraft, suggestedEtaMinutes } = offer;
  const base = { lat: aircraft.baseLat ?? request.lat, lng: aircraft.baseLng ?? request.lng };
  await changeStatus({
    status: 'accepted',
    aircraftId: aircraft.id,
    etaMinutes: Math.min(suggestedEtaMinutes ?? DEFAULT_ETA_MINUTES, MAX_ETA_MINUTES),
  });
  const pickup = await changeStatus({ status: 'en_route' });
  await callApi('POST', '/messages', {
    incidentId: request.id,
    thread: 'transport',
    body: `${aircraft.tailNumber} is on the way.`,
    clientId: randomUUID(),
  });
  await flyLeg(aircraft, base, pickup);
  await changeStatus({ status: 'on_scene' });
  await changeStatus({ status: 'patient_loaded' });
  const { receivingHospital } = await changeStatus({ status: 'in_flight' });
  await flyLeg(aircraft, pickup, receivingHospital ?? base);
  await changeStatus({ status: 'landed' });
  await changeStatus({ status: 'closed' });
}
