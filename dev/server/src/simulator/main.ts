import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { getIncidentStateLabel, type Incident, type Page } from '@liftline/domain';
import { signInSeedUser } from '../apiClient';
import { readDevelopmentSettings } from '../developmentSettings';
import { SPECIALIST_EMAIL } from '../seed/incidents';
import { flyMission } from './flyMission';

const POLL_INTERVAL_MS = 1000;
const STEP_MS = 4000;

const { email } = parseArgs({
  options: { email: { type: 'string', default: SPECIALIST_EMAIL } },
}).values;
const apiUrl = `http://127.0.0.1:${readDevelopmentSettings().PORT}`;
const runningIncidentIds = new Set<string>();

function printStatus(incident: Incident) {
  console.log(`${incident.number}  ${getIncidentStateLabel(incident)}`);
}

try {
  const callApi = await signInSeedUser(apiUrl, email);
  console.log(`Answering requests as ${email}. Send one from the app. Ctrl+C stops.`);
  for (;;) {
    const { items: requests } = await callApi<Page<Incident>>(
      'GET',
      '/incidents?scope=active&status=requested',
    );
    for (const request of requests.filter(({ id }) => !runningIncidentIds.has(id))) {
      runningIncidentIds.add(request.id);
      void flyMission(request, { callApi, stepMs: STEP_MS, onStatus: printStatus })
        .catch((error: Error) => console.log(`${request.number}  Stopped: ${error.message}`))
        .finally(() => runningIncidentIds.delete(request.id));
    }
    await sleep(POLL_INTERVAL_MS);
  }
} catch (error) {
  console.error(
    `The API at ${apiUrl} failed (${(error as Error).message}). Is "npm run dev" running?`,
  );
  process.exit(1);
}
