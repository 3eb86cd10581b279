import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';
import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import { useColors, type ColorName } from '@/theme';

/** An Ionicons name, a transport mode or a place kind. */
export type IconName =
  IoniconsIconName | 'rotor' | 'fixed' | 'ground' | 'landing_zone' | 'hospital';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 20, color = 'secondaryText' }: IconProps) {
  const glyphProps = {
    size,
    color: useColors()[color],
    style: { lineHeight: size },
    'aria-hidden': true,
  };
  switch (name) {
    case 'rotor':
      return <MaterialDesignIcons name="helicopter" {...glyphProps} />;
    case 'ground':
      return <MaterialDesignIcons name="ambulance" {...glyphProps} />;
    case 'landing_zone':
      return <MaterialDesignIcons name="alpha-h-circle" {...glyphProps} />;
    case 'fixed':
      return <Ionicons name="airplane" {...glyphProps} />;
    case 'hospital':
      return <Ionicons name="medkit" {...glyphProps} />;
    default:
      return <Ionicons name={name} {...glyphProps} />;
  }
}
