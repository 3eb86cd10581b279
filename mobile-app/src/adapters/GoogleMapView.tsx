import type { Coordinates } from '@liftline/domain';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, Polyline, PROVIDER_GOOGLE, type LatLng } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { MapMarkerIcon } from '@/components/ui/MapMarkerIcon';
import { useColors, useIsDarkTheme } from '@/theme';
import { getMapRegion } from './mapRegion';
import type { MapProps } from './types';

function convertToLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function convertFromLatLng({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lng: longitude };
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
  const isDarkTheme = useIsDarkTheme();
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
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialRegion={region}
      mapType={isSatellite ? 'hybrid' : 'standard'}
      userInterfaceStyle={isDarkTheme ? 'dark' : 'light'}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onLongPress={(event) => onLongPress?.(convertFromLatLng(event.nativeEvent.coordinate))}
    >
      {route && (
        <Polyline
          coordinates={route.map(convertToLatLng)}
          strokeColor={colors.primary}
          strokeWidth={3}
          geodesic
        />
      )}
      {markers.map(({ kind, coordinates, label, onDragEnd }) => (
        <Marker
          key={kind}
          coordinate={convertToLatLng(coordinates)}
          title={label}
          anchor={{ x: 0.5, y: 0.5 }}
          draggable={onDragEnd !== undefined}
          onDragEnd={(event) => onDragEnd?.(convertFromLatLng(event.nativeEvent.coordinate))}
        >
          <MapMarkerIcon kind={kind} />
        </Marker>
      ))}
    </MapView>
  );
}
