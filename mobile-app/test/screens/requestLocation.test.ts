import { screen, within } from '@testing-library/react-native';
import {
  advanceTime,
  BALLFIELD,
  BASE_POSITION,
  clearFaults,
  DEVICE_POSITION,
  disconnectNetwork,
  fillRequiredDetails,
  GEOCODED_ADDRESS,
  getMapProps,
  longPressMap,
  MEDIC,
  openLocationStep,
  phone,
  renderSignedInApp,
  reviewAndSend,
  runAction,
  SCENE_POSITION,
  SECOND_MS,
  server,
  tapControl,
  typeSearch,
  typeText,
} from '../support';

const SEARCH_LABEL = 'Search for a location';
const ADDRESS_LABEL = 'Address or landmark';

function listPins() {
  return getMapProps().markers.map(({ coordinates: { lat, lng } }) => ({ lat, lng }));
}

beforeEach(() => renderSignedInApp(MEDIC));

describe('the map', () => {
  it('opens at the device’s location, without a pin', async () => {
    await openLocationStep();

    expect(getMapProps()).toMatchObject({ focus: [DEVICE_POSITION], markers: [] });
  });

  it('opens at the base, without a pin, when location is denied', async () => {
    phone.isLocationPermitted = false;

    await openLocationStep();

    expect(getMapProps()).toMatchObject({ focus: [BASE_POSITION], markers: [] });
    expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
  });
});

describe('"Use my location"', () => {
  it('sets the pin and shows its accuracy', async () => {
    await openLocationStep();

    await tapControl('Use my location');

    expect(listPins()).toEqual([{ lat: DEVICE_POSITION.lat, lng: DEVICE_POSITION.lng }]);
    expect(screen.getByText(/within 30 ft/)).toBeVisible();
  });

  it('sets no pin when location is denied', async () => {
    phone.isLocationPermitted = false;
    await openLocationStep();

    await tapControl('Use my location');

    expect(screen.getByText(/Location is off/)).toBeVisible();
    expect(listPins()).toEqual([]);
  });

  it('shows a timeout notice and no pin when the call never returns', async () => {
    phone.position = new Promise(() => undefined);
    await openLocationStep();
    await tapControl('Use my location');

    await advanceTime(10 * SECOND_MS);

    expect(screen.getByText(/Couldn’t get your location/)).toBeVisible();
    expect(listPins()).toEqual([]);
  });

  it('does not replace a pin that was set while it waited', async () => {
    phone.position = new Promise((resolve) => setTimeout(resolve, 5 * SECOND_MS, DEVICE_POSITION));
    await openLocationStep();
    await tapControl('Use my location');
    await longPressMap(SCENE_POSITION);

    await advanceTime(5 * SECOND_MS);

    expect(listPins()).toEqual([SCENE_POSITION]);
  });
});

describe('search, while the location call has not returned', () => {
  beforeEach(async () => {
    phone.position = new Promise(() => undefined);
    await openLocationStep();
  });

  it('lists a saved landing zone under Landing Zones', async () => {
    await typeSearch(SEARCH_LABEL, 'ballfield');

    expect(within(screen.getByLabelText('Landing Zones')).getByText(BALLFIELD.name)).toBeVisible();
  });

  it('sets the pin at a tapped result', async () => {
    await typeSearch(SEARCH_LABEL, 'ballfield');

    await tapControl(BALLFIELD.name);

    expect(listPins()).toEqual([{ lat: BALLFIELD.lat, lng: BALLFIELD.lng }]);
  });

  it('sets the pin at typed coordinates, also offline', async () => {
    await disconnectNetwork();
    await typeText(SEARCH_LABEL, '39 30.0 N 105 45.0 W');

    await tapControl('39°30.000′N 105°45.000′W');

    expect(listPins()).toEqual([{ lat: 39.5, lng: -105.75 }]);
  });

  it('does not list earlier results as the matches of a search that cannot run', async () => {
    await disconnectNetwork();

    await typeSearch(SEARCH_LABEL, 'high school');

    expect(screen.getByText(/Search needs a connection/)).toBeVisible();
    expect(screen.queryByText(BALLFIELD.name)).toBeNull();
  });

  it('does not list earlier results as the matches of a slow search', async () => {
    server.setFault('GET /places/search', 'delay_response');

    await typeSearch(SEARCH_LABEL, 'high school');

    expect(screen.queryByText(BALLFIELD.name)).toBeNull();
  });
});

describe('the pin', () => {
  beforeEach(() => openLocationStep());

  it('gets its reverse-geocoded address', async () => {
    await longPressMap();

    expect(screen.getByLabelText(ADDRESS_LABEL)).toHaveDisplayValue(GEOCODED_ADDRESS);
  });

  it('is sent with the typed address when the geocoder answers 5 s later', async () => {
    server.setFault('GET /geocode/reverse', 'delay_response');
    await longPressMap();
    await typeText(ADDRESS_LABEL, 'US-36 mile 212');
    await advanceTime(5 * SECOND_MS);
    await clearFaults();
    await tapControl('Next');
    await fillRequiredDetails();

    await reviewAndSend();

    expect(server.database.incidents).toMatchObject([{ address: 'US-36 mile 212' }]);
  });

  it('keeps its coordinates when geocoding fails', async () => {
    server.setFault('GET /geocode/reverse', 'INTERNAL_ERROR');

    await longPressMap(SCENE_POSITION);

    expect(listPins()).toEqual([SCENE_POSITION]);
  });

  it('fills in the notes of a saved landing zone', async () => {
    await tapControl(BALLFIELD.name);

    await tapControl('Next');

    expect(screen.getByLabelText('LZ notes')).toHaveDisplayValue(BALLFIELD.notes);
  });

  it('drops a landing zone’s notes, and keeps typed ones, when it is dragged away', async () => {
    await tapControl(BALLFIELD.name);
    await tapControl('Next');
    await typeText('LZ notes', `${BALLFIELD.notes}\nEngine 3 marks the LZ`);
    await tapControl('Back');

    await runAction(() => getMapProps().markers[0].onDragEnd(SCENE_POSITION));
    await tapControl('Next');

    expect(screen.getByLabelText('LZ notes')).toHaveDisplayValue('Engine 3 marks the LZ');
  });

  it('needs confirmation 304 miles from the base', async () => {
    await longPressMap({ ...BASE_POSITION, lat: BASE_POSITION.lat + 4.4 });

    await tapControl('Next');

    expect(screen.getByText(/304 mi from your base/)).toBeVisible();
    expect(screen.queryByLabelText('Chief complaint')).toBeNull();
  });

  it('needs no confirmation 297 miles from the base', async () => {
    await longPressMap({ ...BASE_POSITION, lat: BASE_POSITION.lat + 4.3 });

    await tapControl('Next');

    expect(screen.getByLabelText('Chief complaint')).toBeVisible();
  });
});
