import type { PlaceSearchQuery, ThreadReference } from '@liftline/domain';

export const queryKeys = {
  session: ['session'],
  notificationPermission: ['notificationPermission'],
  silencedAlertTypes: ['silencedAlertTypes'],
  pushRegistration: ['pushRegistration'],
  transportCompanies: ['transportCompanies'],
  organizationLinks: ['organizationLinks'],
  fleet: ['fleet'],
  basePlaces: ['basePlaces'],
  incidents: {
    all: ['incidents'],
    active: ['incidents', 'active'],
    allRecent: ['incidents', 'recent'],
    recent: (filter: object) => ['incidents', 'recent', filter],
    detail: (incidentId: string) => ['incidents', 'detail', incidentId],
    allDetails: ['incidents', 'detail'],
  },
  messages: {
    threads: ['messages', 'threads'],
    allThreadMessages: ['messages', 'thread'],
    thread: ({ incidentId, thread }: ThreadReference) => ['messages', 'thread', incidentId, thread],
  },
  places: {
    all: ['places'],
    counts: ['places', 'counts'],
    list: (filter: object) => ['places', 'list', filter],
    search: (query: PlaceSearchQuery) => ['places', 'search', query] as const,
  },
  users: {
    all: ['users'],
    counts: ['users', 'counts'],
    list: (searchText: string) => ['users', 'list', searchText],
  },
};
