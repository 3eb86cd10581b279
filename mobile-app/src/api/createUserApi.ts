import type { HttpClient } from './httpClient';
import { createAccountService } from './services/accountService';
import { createAircraftService } from './services/aircraftService';
import { createIncidentService } from './services/incidentService';
import { createMessageService } from './services/messageService';
import { createOrganizationService } from './services/organizationService';
import { createPlaceService } from './services/placeService';
import { createUserService } from './services/userService';

/** The routes that need a signed-in user. */
export function createUserApi(http: HttpClient) {
  return {
    account: createAccountService(http),
    aircraft: createAircraftService(http),
    incidents: createIncidentService(http),
    messages: createMessageService(http),
    organization: createOrganizationService(http),
    places: createPlaceService(http),
    users: createUserService(http),
  };
}

export type UserApi = ReturnType<typeof createUserApi>;
