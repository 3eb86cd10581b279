import { fireEvent, render, screen } from '@testing-library/react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';
import { GoogleMapView } from '@/adapters/GoogleMapView';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
  PROVIDER_GOOGLE: 'google',
}));
jest.mock('react-native-reanimated', () => ({ useReducedMotion: () => false }));

const SCENE = { lat: 39, lng: -106 };
const HOSPITAL = { lat: 40, lng: -104 };
const PIN = { kind: 'pin', coordinates: SCENE, label: 'Pickup' };
const GESTURE_EVENT = { nativeEvent: { coordinate: { latitude: 39.5, longitude: -105.5 } } };

function buildMap(props = {}) {
  return <GoogleMapView focus={[SCENE]} markers={[]} {...props} />;
}

function getNativeMap() {
  return screen.UNSAFE_getByType(MapView);
}

function listVisibleMarkers() {
  return screen.UNSAFE_queryAllByType(Marker).filter(({ props }) => props.opacity !== 0);
}

it('renders Google’s map', () => {
  render(buildMap());

  expect(getNativeMap().props).toMatchObject({ provider: 'google', mapType: 'standard' });
});

it('keeps the labels on the satellite layer', () => {
  render(buildMap({ isSatellite: true }));

  expect(getNativeMap().props.mapType).toBe('hybrid');
});

it('opens on a region that holds every point of the focus', () => {
  render(buildMap({ focus: [SCENE, HOSPITAL] }));

  const { initialRegion } = getNativeMap().props;
  expect(initialRegion).toMatchObject({ latitude: 39.5, longitude: -105 });
  expect(initialRegion.latitudeDelta).toBeGreaterThan(1);
  expect(initialRegion.longitudeDelta).toBeGreaterThan(2);
});

it('shows only the given markers', () => {
  render(buildMap({ markers: [PIN] }));

  expect(listVisibleMarkers().map(({ props }) => props.coordinate)).toEqual([
    { latitude: 39, longitude: -106 },
  ]);
});

it('draws the route', () => {
  render(buildMap({ route: [SCENE, HOSPITAL] }));

  expect(screen.UNSAFE_getByType(Polyline).props.coordinates).toEqual([
    { latitude: 39, longitude: -106 },
    { latitude: 40, longitude: -104 },
  ]);
});

it('reports the coordinates of a long press', () => {
  const onLongPress = jest.fn();
  render(buildMap({ onLongPress }));

  fireEvent(getNativeMap(), 'longPress', GESTURE_EVENT);

  expect(onLongPress).toHaveBeenCalledWith({ lat: 39.5, lng: -105.5 });
});

it('reports where a draggable marker is dropped', () => {
  const onDragEnd = jest.fn();
  render(buildMap({ markers: [{ ...PIN, onDragEnd }] }));

  fireEvent(
    listVisibleMarkers().find(({ props }) => props.draggable),
    'dragEnd',
    GESTURE_EVENT,
  );

  expect(onDragEnd).toHaveBeenCalledWith({ lat: 39.5, lng: -105.5 });
});

describe('the camera', () => {
  const animateToRegion = jest.fn();

  beforeEach(() => {
    render(buildMap(), { createNodeMock: () => ({ animateToRegion }) });
    fireEvent(getNativeMap(), 'mapReady');
    animateToRegion.mockClear();
  });

  it('moves to a new focus', () => {
    screen.rerender(buildMap({ focus: [HOSPITAL] }));

    expect(animateToRegion.mock.lastCall[0]).toMatchObject({ latitude: 40, longitude: -104 });
  });

  it('stays where the user put it when the focus has the same values', () => {
    screen.rerender(buildMap({ focus: [{ ...SCENE }] }));

    expect(animateToRegion).not.toHaveBeenCalled();
  });
});
