import { isFinalStatus, type AircraftPositionEvent, type Incident } from '@liftline/domain';
import type { QueryClient } from '@tanstack/react-query';
import { flattenPages, type PagedData } from '@/api/pagedQuery';
import { queryKeys } from '@/api/queryKeys';
import { findPendingAcknowledgement } from './findAcknowledgement';

function applyPosition(
  incident: Incident,
  { aircraftId, lat, lng, reportedAt }: Omit<AircraftPositionEvent, 'incidentId'>,
): Incident {
  const { aircraft } = incident;
  if (
    aircraft?.id !== aircraftId ||
    isFinalStatus(incident.status) ||
    reportedAt <= (aircraft.position?.reportedAt ?? '')
  ) {
    return incident;
  }
  return { ...incident, aircraft: { ...aircraft, position: { lat, lng, reportedAt } } };
}

/**
 * Returns the copy with the higher version. A position report does not change the version, so the
 * later position is kept whichever copy holds it.
 */
function pickNewerIncident(cached: Incident | undefined, incoming: Incident): Incident {
  const [newer, older] =
    cached && cached.version > incoming.version ? [cached, incoming] : [incoming, cached];
  const aircraft = older?.aircraft;
  return aircraft?.position
    ? applyPosition(newer, { aircraftId: aircraft.id, ...aircraft.position })
    : newer;
}

/** Returns `activeList` with `incoming` added, replaced or removed. Other items keep their identity. */
function mergeIntoActiveList(
  activeList: Incident[],
  incoming: Incident,
  orgId: string,
): Incident[] {
  const incident = pickNewerIncident(
    activeList.find(({ id }) => id === incoming.id),
    incoming,
  );
  const otherIncidents = activeList.filter(({ id }) => id !== incident.id);
  const isActive = !isFinalStatus(incident.status) || findPendingAcknowledgement(incident, orgId);
  return isActive ? [incident, ...otherIncidents] : otherIncidents;
}

/** Applies the events that arrived after `fetchStartedAt` to a list that may predate them. */
export function reconcileActiveList(
  queryClient: QueryClient,
  orgId: string,
  fetchedList: Incident[],
  fetchStartedAt: number,
): Incident[] {
  const changedIncidents = queryClient
    .getQueriesData<Incident>({
      queryKey: queryKeys.incidents.allDetails,
      predicate: ({ state }) => state.dataUpdatedAt >= fetchStartedAt,
    })
    .flatMap(([, incident]) => incident ?? []);
  return changedIncidents.reduce(
    (list, incident) => mergeIntoActiveList(list, incident, orgId),
    fetchedList,
  );
}

/** Brings the detail copies of fetched list items up to date, so that both show the same offline. */
export function refreshCachedDetails(queryClient: QueryClient, incidents: Incident[]): Incident[] {
  return incidents.map(
    (incident) =>
      queryClient.setQueryData<Incident>(
        queryKeys.incidents.detail(incident.id),
        (cached) => cached && pickNewerIncident(cached, incident),
      ) ?? incident,
  );
}

export function findListedIncident(
  queryClient: QueryClient,
  incidentId: string,
): Incident | undefined {
  const activeList = queryClient.getQueryData<Incident[]>(queryKeys.incidents.active) ?? [];
  const recentLists = queryClient
    .getQueriesData<PagedData<Incident>>({ queryKey: queryKeys.incidents.allRecent })
    .flatMap(([, data]) => (data ? flattenPages(data) : []));
  return [...activeList, ...recentLists]
    .filter(({ id }) => id === incidentId)
    .reduce<Incident | undefined>(pickNewerIncident, undefined);
}

function replaceInPages(data: PagedData<Incident>, incident: Incident): PagedData<Incident> {
  const pages = data.pages.map((page) => ({
    ...page,
    items: page.items.map((item) => (item.id === incident.id ? incident : item)),
  }));
  return { ...data, pages };
}

/** Replaces the incident in the Recent lists, and refetches those that it may enter or leave. */
function updateRecentLists(
  queryClient: QueryClient,
  cached: Incident | undefined,
  incident: Incident,
): void {
  const { allRecent, recent } = queryKeys.incidents;
  queryClient.setQueriesData<PagedData<Incident>>(
    { queryKey: allRecent },
    (data) => data && replaceInPages(data, incident),
  );
  if (!cached) {
    void queryClient.invalidateQueries({ queryKey: allRecent });
  } else if (cached.status !== incident.status) {
    void queryClient.invalidateQueries({ queryKey: recent({ status: cached.status }) });
    void queryClient.invalidateQueries({ queryKey: recent({ status: incident.status }) });
  }
}

/** Writes an incident from an event or a response to the cache, and returns its newest copy. */
export function storeIncident(
  queryClient: QueryClient,
  orgId: string,
  incoming: Incident,
): Incident {
  const detailKey = queryKeys.incidents.detail(incoming.id);
  const cached =
    queryClient.getQueryData<Incident>(detailKey) ?? findListedIncident(queryClient, incoming.id);
  const incident = pickNewerIncident(cached, incoming);

  queryClient.setQueryData(detailKey, incident);
  queryClient.setQueryData<Incident[]>(
    queryKeys.incidents.active,
    (list) => list && mergeIntoActiveList(list, incident, orgId),
  );
  updateRecentLists(queryClient, cached, incident);
  return incident;
}

export function storePosition(queryClient: QueryClient, position: AircraftPositionEvent): void {
  queryClient.setQueryData<Incident>(
    queryKeys.incidents.detail(position.incidentId),
    (incident) => incident && applyPosition(incident, position),
  );
}
