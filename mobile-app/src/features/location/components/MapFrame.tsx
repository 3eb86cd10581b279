import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/layout/Flex';
import { MaxFontScaleContext } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { useConnectionStatus } from '@/hooks/useConnection';
import { FIXED_BAR_FONT_SCALE, RADII, SPACING } from '@/theme';

interface MapFrameProps {
  map: ReactNode;
  isSatellite: boolean;
  onSatelliteChange: (isSatellite: boolean) => void;
  /** Floats over the top of the map. */
  panel?: ReactNode;
  /** Floats at the bottom, beside the layer button. */
  action?: ReactNode;
  areButtonsHidden?: boolean;
}

/** A full-screen map with floating controls. */
export function MapFrame({
  map,
  isSatellite,
  onSatelliteChange,
  panel,
  action,
  areButtonsHidden,
}: MapFrameProps) {
  const isBannerShown = useConnectionStatus() === 'offline';
  return (
    <MaxFontScaleContext value={FIXED_BAR_FONT_SCALE}>
      <View style={[styles.map, isBannerShown && styles.mapUnderBanner]}>{map}</View>
      <View style={styles.controls}>
        {panel}
        {!areButtonsHidden && (
          <Row style={styles.buttons}>
            <IconButton
              variant="floating"
              icon={isSatellite ? 'map-outline' : 'layers-outline'}
              label={isSatellite ? 'Show street map' : 'Show satellite view'}
              onPress={() => onSatelliteChange(!isSatellite)}
            />
            {action}
          </Row>
        )}
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  // The map extends beneath the header's rounded corners and the connection banner.
  map: { position: 'absolute', top: -RADII.header, right: 0, bottom: 0, left: 0 },
  mapUnderBanner: { top: -RADII.header * 4 },
  controls: {
    flex: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    pointerEvents: 'box-none',
  },
  // The bottom left corner stays free for Google's logo.
  buttons: { marginTop: 'auto', alignSelf: 'flex-end', maxWidth: '100%' },
});
