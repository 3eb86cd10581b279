import { useRef, useState } from 'react';
import { Pressable, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import type { MapMarker, MapProps } from '@/adapters/types';
import { AppText } from '@/components/ui/AppText';
import { MAP_MARKER_SIZE, MapMarkerIcon } from '@/components/ui/MapMarkerIcon';
import { useColors, useIsDarkTheme } from '@/theme';
import { createProjection, type Point } from './mapProjection';

const LAND_COLORS = { light: '#E4EEDF', dark: '#1A2A36', satellite: '#33452F' };
const LABEL_WIDTH = 140;

interface SchematicMarkerProps {
  marker: MapMarker;
  point: Point;
  isSatellite?: boolean;
  onDrop: (point: Point) => void;
}

function SchematicMarker({ marker, point, isSatellite, onDrop }: SchematicMarkerProps) {
  const dragStart = useRef({ x: 0, y: 0 });
  const [dragPoint, setDragPoint] = useState<Point>();
  const { x, y } = dragPoint ?? point;

  function moveMarker({ nativeEvent }: GestureResponderEvent) {
    setDragPoint({
      x: point.x + nativeEvent.pageX - dragStart.current.x,
      y: point.y + nativeEvent.pageY - dragStart.current.y,
    });
  }

  function dropMarker() {
    setDragPoint(undefined);
    if (dragPoint) {
      onDrop(dragPoint);
    }
  }

  return (
    <View style={[styles.marker, { left: x - LABEL_WIDTH / 2, top: y - MAP_MARKER_SIZE / 2 }]}>
      <View
        testID={`marker-${marker.kind}`}
        onStartShouldSetResponder={() => marker.onDragEnd !== undefined}
        onResponderGrant={({ nativeEvent }) =>
          void (dragStart.current = { x: nativeEvent.pageX, y: nativeEvent.pageY })
        }
        onResponderMove={moveMarker}
        onResponderRelease={dropMarker}
      >
        <MapMarkerIcon kind={marker.kind} />
      </View>
      <AppText variant="caption" color={isSatellite ? 'onSolid' : 'text'} numberOfLines={1}>
        {marker.label}
      </AppText>
    </View>
  );
}

/** Stands in for the Google map: a grid with a scale bar, markers and the route line. */
export function SchematicMap({
  focus,
  markers,
  route = [],
  isSatellite,
  isInteractive = true,
  onLongPress,
}: MapProps) {
  const colors = useColors();
  const themeName = useIsDarkTheme() ? 'dark' : 'light';
  const [size, setSize] = useState({ width: 1, height: 1 });
  const { gridMiles, gridPoints, convertToPoint, convertToCoordinates } = createProjection(
    focus,
    size,
  );
  const scaleColor = isSatellite ? 'onSolid' : 'secondaryText';

  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.map,
        { backgroundColor: LAND_COLORS[isSatellite ? 'satellite' : themeName] },
      ]}
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setSize(nativeEvent.layout)}
    >
      <Pressable
        testID="map"
        tabIndex={-1}
        style={StyleSheet.absoluteFill}
        onLongPress={({ nativeEvent }) =>
          onLongPress?.(
            convertToCoordinates({ x: nativeEvent.locationX, y: nativeEvent.locationY }),
          )
        }
      >
        <svg
          width="100%"
          height="100%"
          aria-hidden
          style={{
            backgroundImage:
              'linear-gradient(#80808026 1px, transparent 0), linear-gradient(90deg, #80808026 1px, transparent 0)',
            backgroundSize: `${gridPoints}px ${gridPoints}px`,
          }}
        >
          <polyline
            points={route
              .map(convertToPoint)
              .map(({ x, y }) => `${x},${y}`)
              .join(' ')}
            fill="none"
            stroke={colors.primary}
            strokeWidth={3}
            strokeDasharray="7 6"
          />
        </svg>
      </Pressable>
      <View
        style={[
          styles.scaleBar,
          isInteractive ? { left: 12 } : { right: 12 },
          { width: gridPoints, borderColor: colors[scaleColor] },
        ]}
      >
        <AppText variant="caption" color={scaleColor}>
          {gridMiles} mi
        </AppText>
      </View>
      {markers.map((marker) => (
        <SchematicMarker
          key={marker.kind}
          marker={marker}
          point={convertToPoint(marker.coordinates)}
          isSatellite={isSatellite}
          onDrop={(point) => marker.onDragEnd?.(convertToCoordinates(point))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', userSelect: 'none' },
  marker: {
    position: 'absolute',
    width: LABEL_WIDTH,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  scaleBar: {
    position: 'absolute',
    bottom: 10,
    borderBottomWidth: 2,
    pointerEvents: 'none',
  },
});
