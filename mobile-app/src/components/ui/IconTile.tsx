import { StyleSheet, View } from 'react-native';
import { RADII, useColors, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof ICON_SIZES;
}

const ICON_SIZES = { small: 18, medium: 24, large: 36 };

export function IconTile({ icon, tone = 'primary', size = 'medium' }: IconTileProps) {
  const colors = useColors();
  return (
    <View style={[styles.tile, styles[size], { backgroundColor: colors[`${tone}Fill`] }]}>
      <Icon name={icon} size={ICON_SIZES[size]} color={`${tone}Text`} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  small: { width: 32, height: 32, borderRadius: RADII.round },
  medium: { width: 48, height: 48, borderRadius: RADII.tile },
  large: { width: 80, height: 80, borderRadius: RADII.round },
});
