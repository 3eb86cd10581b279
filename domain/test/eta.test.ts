import { describe, expect, it } from 'vitest';
import { getRemainingEtaMinutes, listAircraftOffers } from '../src';

describe('getRemainingEtaMinutes', () => {
  const ACCEPTED_AT = Date.parse('2027-01-07T21:28:00Z');
  const INCIDENT = {
    status: 'accepted',
    etaMinutes: 18,
    estimatedArrivalAt: '2027-01-07T21:46:00Z',
  };

  it.each([
    [-40, 18],
    [40, 18],
    [6 * 60, 12],
    [21 * 60 + 10, -3],
  ])('returns, %i s after acceptance, %i minutes', (elapsedSeconds, expectedMinutes) => {
    expect(getRemainingEtaMinutes(INCIDENT, ACCEPTED_AT + elapsedSeconds * 1000)).toBe(
      expectedMinutes,
    );
  });

  it.each(['on_scene', 'cancelled'])('returns null in status %s', (status) => {
    expect(getRemainingEtaMinutes({ ...INCIDENT, status }, ACCEPTED_AT)).toBeNull();
  });
});

describe('listAircraftOffers', () => {
  const INCIDENT = { mode: 'rotor', aircraftId: null, lat: 39, lng: -106 };
  const HELICOPTER = {
    mode: 'rotor',
    available: true,
    baseLat: 40,
    baseLng: -106,
    cruiseSpeedKnots: 120,
  };

  function listOfferedIds(fleet, incident = INCIDENT) {
    return listAircraftOffers(
      fleet.map((overrides) => ({ ...HELICOPTER, ...overrides })),
      incident,
    ).map((offer) => offer.aircraft.id);
  }

  it('suggests 30 minutes of flight and 8 to launch for 60 nm at 120 knots', () => {
    expect(listAircraftOffers([HELICOPTER], INCIDENT)[0].suggestedEtaMinutes).toBe(38);
  });

  it('orders by distance, with unknown bases last', () => {
    expect(
      listOfferedIds([
        { id: 'unknown', baseLat: null, baseLng: null },
        { id: 'far' },
        { id: 'near', baseLat: 39.2 },
      ]),
    ).toEqual(['near', 'far', 'unknown']);
  });

  it('leaves out other modes and unavailable aircraft', () => {
    expect(
      listOfferedIds([
        { id: 'airplane', mode: 'fixed' },
        { id: 'busy', available: false },
      ]),
    ).toEqual([]);
  });

  it("keeps the incident's own aircraft", () => {
    expect(
      listOfferedIds([{ id: 'assigned', available: false }], {
        ...INCIDENT,
        aircraftId: 'assigned',
      }),
    ).toEqual(['assigned']);
  });
});
