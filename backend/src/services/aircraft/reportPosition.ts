import type { PositionReport } from '@liftline/domain';
import { createValidationError } from '../../errors';
import { updateAircraftPosition } from '../../repositories/aircraftPositions';
import { publishNotification } from '../../repositories/notifications';
import type { ServiceContext, UserContext } from '../context';
import { requireAircraft } from './manageFleet';

const MAX_CLOCK_SKEW_MS = 5 * 60_000;

/** A report dated in the future would hide every later one, so a fast clock is capped at now. */
function resolveReportTime(reportedAt: string | undefined): string {
  const nowMs = Date.now();
  const reportedMs = reportedAt ? Date.parse(reportedAt) : nowMs;
  if (reportedMs < 0 || reportedMs > nowMs + MAX_CLOCK_SKEW_MS) {
    throw createValidationError({
      reportedAt: 'reportedAt must be between 1970 and 5 minutes from now',
    });
  }
  return new Date(Math.min(reportedMs, nowMs)).toISOString();
}

/** The caller has verified that the reporter may report for `aircraftId`. */
export async function recordPosition(
  { database }: ServiceContext,
  aircraftId: string,
  { lat, lng, reportedAt }: PositionReport,
): Promise<void> {
  const position = { lat, lng, reportedAt: resolveReportTime(reportedAt) };
  const incidentId = await updateAircraftPosition(database, aircraftId, position);
  if (incidentId) {
    await publishNotification(database, {
      kind: 'position',
      position: { incidentId, aircraftId, ...position },
    });
  }
}

export async function recordSpecialistPosition(
  context: UserContext,
  aircraftId: string,
  report: PositionReport,
): Promise<void> {
  await requireAircraft(context.database, context.actor.orgId, aircraftId);
  await recordPosition(context, aircraftId, report);
}
