import { describe, expect, it } from 'vitest';
import {
  hasPermission,
  INCIDENT_STATUSES,
  isActionAllowedInState,
  isTransitionAllowed,
  ROLES,
} from '../src';

const ABORT = { category: 'weather', reason: 'Low ceiling', abortedAt: '2027-01-07T21:40:00.000Z' };

function listAllowedTargets(state) {
  return INCIDENT_STATUSES.filter((targetStatus) => isTransitionAllowed(state, targetStatus));
}

describe('isTransitionAllowed', () => {
  it.each([
    ['requested', ['accepted', 'declined', 'cancelled']],
    ['accepted', ['en_route', 'cancelled']],
    ['en_route', ['on_scene', 'cancelled']],
    ['on_scene', ['patient_loaded', 'cancelled']],
    ['patient_loaded', ['in_flight', 'cancelled']],
    ['in_flight', ['landed', 'cancelled']],
    ['landed', ['closed']],
    ['closed', []],
    ['declined', []],
    ['cancelled', []],
  ])('allows %s to become %j', (status, expectedTargets) => {
    expect(listAllowedTargets({ status, abort: null })).toEqual(expectedTargets);
  });

  it('allows only cancellation after an abort', () => {
    expect(listAllowedTargets({ status: 'en_route', abort: ABORT })).toEqual(['cancelled']);
  });
});

describe('isActionAllowedInState', () => {
  it.each([
    ['reassignIncident', ['accepted', 'en_route']],
    ['abortIncident', ['accepted', 'en_route', 'on_scene', 'patient_loaded', 'in_flight']],
  ])('allows %s in %j', (action, expectedStatuses) => {
    const statuses = INCIDENT_STATUSES.filter((status) =>
      isActionAllowedInState({ status, abort: null }, action),
    );

    expect(statuses).toEqual(expectedStatuses);
  });
});

describe('hasPermission', () => {
  it.each([
    ['createSceneCall', 'agency', ['dispatcher', 'ems']],
    ['createTransfer', 'hospital', ['dispatcher']],
    ['cancelIncident', 'agency', ['dispatcher', 'ems']],
    ['acceptIncident', 'transport_company', ['comm_specialist']],
    ['manageAircraft', 'transport_company', ['admin']],
    ['manageAircraft', 'agency', []],
  ])('grants %s in a %s to %j', (action, orgKind, expectedRoles) => {
    expect(ROLES.filter((role) => hasPermission({ role, orgKind }, action))).toEqual(expectedRoles);
  });
});
