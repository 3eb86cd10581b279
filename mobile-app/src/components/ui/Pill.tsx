import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, useColors, type Tone } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface PillProps {
  label: string;
  icon: IconName;
  tone: Tone;
}

export function Pill({ label, icon, tone }: PillProps) {
  const colors = useColors();
  return (
    <View style={[styles.pill, { backgroundColor: colors[`${tone}Fill`] }]}>
      <Icon name={icon} size={14} color={`${tone}Text`} />
      <AppText variant="caption" color={`${tone}Text`}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.round,
  },
});
