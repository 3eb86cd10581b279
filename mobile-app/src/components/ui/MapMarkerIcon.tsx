import { View } from 'react-native';
import type { MapMarker } from '@/adapters/types';
import { createThemedStyles, RADII } from '@/theme';
import { Icon } from './Icon';

export const MAP_MARKER_SIZE = 38;

export function MapMarkerIcon({ kind }: Pick<MapMarker, 'kind'>) {
  const styles = useStyles();
  return (
    <View
      collapsable={false}
      style={[styles.marker, kind === 'pin' && styles.pin, kind === 'hospital' && styles.hospital]}
    >
      <Icon name={kind === 'pin' ? 'location' : kind} color="onSolid" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  marker: {
    width: MAP_MARKER_SIZE,
    height: MAP_MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    borderWidth: 3,
    borderColor: colors.onSolid,
    backgroundColor: colors.primarySolid,
  },
  pin: { backgroundColor: colors.dangerSolid },
  hospital: { backgroundColor: colors.successSolid },
}));
