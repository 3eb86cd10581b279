import { Switch } from 'react-native';
import { useColors } from '@/theme';

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Toggle({ label, isOn, onChange }: ToggleProps) {
  const colors = useColors();
  return (
    <Switch
      aria-label={label}
      value={isOn}
      onValueChange={onChange}
      hitSlop={12}
      trackColor={{ false: colors.placeholderText, true: colors.successSolid }}
      thumbColor={colors.onSolid}
    />
  );
}
