import * as domain from '@liftline/domain';
import type {
  Aircraft,
  InvitedUser,
  Page,
  PlaceCounts,
  PlaceKind,
  PlaceSearchResults,
  ReverseGeocodeResult,
  TransportCompany,
  UserCounts,
} from '@liftline/domain';
import { assertOrReject, getById, requirePermission, type Database } from './Database';
import { buildUser, FLEET, GEOCODED_ADDRESS, ORGANIZATIONS, PASSWORD, PLACES } from './fixtures';
import * as incidents from './incidents';
import { createMessage, listMessages, listThreads } from './messages';

export interface RouteRequest {
  database: Database;
  /** The query of a GET, and the body of any other method. */
  input: unknown;
  /** The `:id` of the path. */
  id: unknown;
  token: string;
}

type UserRequest = RouteRequest & ReturnType<Database['authenticateToken']>;

function requireUser<Body>(handleRequest: (request: UserRequest) => Body) {
  return (request: RouteRequest) =>
    handleRequest({ ...request, ...request.database.authenticateToken(request.token) });
}

function requireIncident(
  handleRequest: (request: UserRequest, incident: domain.Incident) => domain.Incident,
) {
  return requireUser((request) =>
    handleRequest(
      request,
      getById(incidents.listReadableIncidents(request.database, request.user), request.id),
    ),
  );
}

/** The cursor is the id of the previous page's last item. */
function servePages<Item extends { id: string }>(listRows: (request: UserRequest) => Item[]) {
  return requireUser((request): Page<Item> => {
    const { cursor, limit } = domain.pageQuerySchema.parse(request.input);
    const rows = listRows(request);
    const items = rows
      .slice(rows.findIndex(({ id }) => id === cursor) + 1)
      .slice(0, Math.min(limit, request.database.maxPageSize));
    const lastItem = items.at(-1);
    return { items, nextCursor: lastItem && lastItem !== rows.at(-1) ? lastItem.id : null };
  });
}

function listFleet(database: Database, orgId: string): Aircraft[] {
  return FLEET.filter((aircraft) => aircraft.orgId === orgId).map((aircraft) => {
    const incidentId = incidents.findAssignedIncident(database, aircraft.id)?.id ?? null;
    return { ...aircraft, incidentId, available: incidentId === null };
  });
}

function listCompanies(database: Database): TransportCompany[] {
  return ORGANIZATIONS.filter(({ kind }) => kind === 'transport_company').map((company) => {
    const availableAircraftCount = { rotor: 0, fixed: 0, ground: 0 };
    for (const { mode, available } of listFleet(database, company.id)) {
      availableAircraftCount[mode] += Number(available);
    }
    return { ...company, availableAircraftCount };
  });
}

function searchPlaces(kind: PlaceKind, text = '') {
  return PLACES.filter(
    (place) => place.kind === kind && place.name.toLowerCase().includes(text.toLowerCase()),
  );
}

export const ROUTES = {
  'POST /auth/login': ({ database, input }: RouteRequest) => {
    const { email, password } = domain.signInSchema.parse(input);
    const user = database.users.find((candidate) => candidate.email === email);
    assertOrReject(user && password === PASSWORD, 'INVALID_CREDENTIALS');
    assertOrReject(user.active, 'ACCOUNT_DISABLED');
    return database.issueSession(user);
  },
  'POST /auth/reset': ({ input }: RouteRequest) => {
    domain.passwordResetRequestSchema.parse(input);
  },
  'POST /auth/refresh': requireUser(({ database, user, session }) =>
    database.issueSession(user, session.id),
  ),
  'POST /auth/logout': requireUser(({ database, session }) => {
    database.sessions = database.sessions.filter(({ id }) => id !== session.id);
  }),
  'PUT /me/push-token': requireUser(({ database, session, input }) => {
    const { token } = domain.pushTokenSchema.parse(input);
    delete database.sessions.find(({ pushToken }) => pushToken === token)?.pushToken;
    session.pushToken = token;
  }),

  'GET /incidents': servePages(({ database, user, input }) =>
    incidents.listIncidents(database, user, domain.incidentListQuerySchema.parse(input)),
  ),
  'POST /incidents': requireUser(({ database, user, input }) =>
    incidents.createIncident(database, user, domain.incidentRequestSchema.parse(input)),
  ),
  'GET /incidents/:id': requireIncident((_request, incident) => incident),
  'PATCH /incidents/:id': requireIncident(({ database, user, input }, incident) =>
    incidents.updateDetails(database, user, incident, domain.incidentUpdateSchema.parse(input)),
  ),
  'POST /incidents/:id/status': requireIncident(({ database, user, input }, incident) =>
    incidents.changeStatus(database, user, incident, domain.statusChangeSchema.parse(input)),
  ),
  'PUT /incidents/:id/assignment': requireIncident(({ database, user, input }, incident) =>
    incidents.assignAircraft(database, user, incident, domain.assignmentSchema.parse(input)),
  ),
  'POST /incidents/:id/abort': requireIncident(({ database, user, input }, incident) =>
    incidents.abortMission(database, user, incident, domain.categorizedReasonSchema.parse(input)),
  ),
  'POST /incidents/:id/acknowledgement': requireIncident(({ database, user, input }, incident) => {
    requirePermission(user, 'acknowledgeIncident');
    const { version } = domain.acknowledgementSchema.parse(input);
    return version === incident.version
      ? incidents.commitChange(database, user, incident)
      : incident;
  }),

  'GET /messages': servePages(({ database, user, input }) =>
    listMessages(database, user, domain.messageListQuerySchema.parse(input)),
  ),
  'POST /messages': requireUser(({ database, user, input }) =>
    createMessage(database, user, domain.messageInputSchema.parse(input)),
  ),
  'GET /message-threads': servePages(({ database, user }) => listThreads(database, user)),
  'PUT /message-threads/read': requireUser(({ database, user, input }) => {
    database.readPositions.push({ userId: user.id, ...domain.readPositionSchema.parse(input) });
  }),

  'GET /transport-companies': servePages(({ database }) => listCompanies(database)),
  'GET /aircraft': servePages(({ database, user }) => {
    requirePermission(user, 'readAircraft');
    return listFleet(database, user.orgId);
  }),
  'POST /aircraft/:id/position': requireUser(({ database, user, id, input }) => {
    requirePermission(user, 'reportPosition');
    incidents.savePosition(database, id, domain.positionReportSchema.parse(input));
  }),

  'GET /places/search': requireUser(({ input }): PlaceSearchResults => {
    const { q } = domain.placeSearchQuerySchema.parse(input);
    return {
      landingZones: searchPlaces('landing_zone', q),
      hospitals: searchPlaces('hospital', q),
      addresses: [],
    };
  }),
  'GET /places/counts': requireUser((): PlaceCounts => ({
    landing_zone: searchPlaces('landing_zone').length,
    hospital: searchPlaces('hospital').length,
  })),
  'GET /geocode/reverse': requireUser(({ input }): ReverseGeocodeResult => {
    domain.reverseGeocodeQuerySchema.parse(input);
    return { address: GEOCODED_ADDRESS };
  }),

  'GET /users': servePages(({ database, user }) => {
    requirePermission(user, 'manageUsers');
    return database.users.filter(({ orgId }) => orgId === user.orgId);
  }),
  'GET /users/counts': requireUser(({ database, user }): UserCounts => {
    const members = database.users.filter(({ orgId }) => orgId === user.orgId);
    return {
      activeCount: members.filter(({ active, invited }) => active && !invited).length,
      invitedCount: members.filter(({ active, invited }) => active && invited).length,
      disabledCount: members.filter(({ active }) => !active).length,
    };
  }),
  'POST /users': requireUser(({ database, user, input }): InvitedUser => {
    requirePermission(user, 'manageUsers');
    const { name, email, role } = domain.userInvitationSchema.parse(input);
    const invitedUser = { ...buildUser(name, role, user.orgId), email, invited: true };
    database.users.push(invitedUser);
    return { ...invitedUser, invitationSent: database.isMailWorking };
  }),
  'POST /users/:id/invitation': requireUser(({ database, user }) => {
    requirePermission(user, 'manageUsers');
    assertOrReject(database.isMailWorking, 'SERVICE_UNAVAILABLE');
  }),
};

export type Route = keyof typeof ROUTES;
