import { TRANSPORT_MODES, type Coordinates } from '@liftline/domain';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, Polyline, PROVIDER_GOOGLE, type LatLng } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { MapMarkerIcon } from '@/components/ui/MapMarkerIcon';
import { useColors, useIsDarkTheme } from '@/theme';
import { getMapRegion } from './mapRegion';
import type { MapMarker, MapProps } from './types';

const MARKER_KINDS: MapMarker['kind'][] = ['hospital', 'pin', ...TRANSPORT_MODES];
const HIDDEN_MARKER_COORDINATES = { lat: 0, lng: 0 };

function convertToLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function convertFromLatLng({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lng: longitude };
}

function MarkerSlot({ kind, marker }: { kind: MapMarker['kind']; marker?: MapMarker }) {
  return (
    <Marker
      coordinate={convertToLatLng(marker?.coordinates ?? HIDDEN_MARKER_COORDINATES)}
      title={marker?.label}
      opacity={marker ? 1 : 0}
      tracksViewChanges={marker !== undefined}
      anchor={{ x: 0.5, y: 0.5 }}
      draggable={marker?.onDragEnd !== undefined}
      onDragEnd={(event) => marker?.onDragEnd?.(convertFromLatLng(event.nativeEvent.coordinate))}
    >
      <MapMarkerIcon kind={kind} />
    </Marker>
  );
}

export function GoogleMapView({
  focus,
  markers,
  route,
  isSatellite = false,
  isInteractive = true,
  onLongPress,
}: MapProps) {
  const colors = useColors();
  const colorScheme = useIsDarkTheme() ? 'dark' : 'light';
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const region = getMapRegion(focus);
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;

  useEffect(() => {
    if (isReady) {
      mapRef.current?.animateToRegion(
        { latitude, longitude, latitudeDelta, longitudeDelta },
        isMotionReduced ? 1 : 300,
      );
    }
  }, [isReady, isMotionReduced, latitude, longitude, latitudeDelta, longitudeDelta]);

  return (
    <MapView
      // Android reads userInterfaceStyle only when it creates the map.
      key={colorScheme}
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialRegion={region}
      mapType={isSatellite ? 'hybrid' : 'standard'}
      userInterfaceStyle={colorScheme}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onLongPress={(event) => onLongPress?.(convertFromLatLng(event.nativeEvent.coordinate))}
    >
      {/* The Android map loses track of children that are inserted or removed later, so the
          route and one marker of each kind are always mounted, and hidden when unused. */}
      <Polyline
        coordinates={route?.map(convertToLatLng) ?? []}
        strokeColor={colors.primary}
        strokeWidth={route ? 3 : 0}
        geodesic
      />
      {MARKER_KINDS.map((kind) => (
        <MarkerSlot
          key={kind}
          kind={kind}
          marker={markers.find((marker) => marker.kind === kind)}
        />
      ))}
    </MapView>
  );
}
