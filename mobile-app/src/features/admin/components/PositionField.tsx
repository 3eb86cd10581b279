import { formatDegreesMinutes, type Coordinates } from '@liftline/domain';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { FieldFrame, useFieldStyles, type FieldProps } from '@/components/ui/FieldFrame';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/theme';

interface PositionFieldProps extends FieldProps {
  position: Coordinates | null;
  onPress: () => void;
}

export function PositionField({ position, onPress, ...fieldProps }: PositionFieldProps) {
  const fieldStyles = useFieldStyles();
  const text = position ? formatDegreesMinutes(position) : 'Set on the map';
  return (
    <FieldFrame {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${text}`}
        onPress={onPress}
        style={[
          fieldStyles.box,
          styles.box,
          fieldProps.error !== undefined && fieldStyles.invalidBox,
        ]}
      >
        <Icon name="location-outline" />
        <AppText grow color={position ? 'text' : 'primary'}>
          {text}
        </AppText>
        <Icon name="chevron-forward" size={18} />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ box: { paddingRight: SPACING.md } });
