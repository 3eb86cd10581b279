import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { playSelectionHaptic } from '@/utils/haptics';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

const SELECTION_ROLES: PressableProps['role'][] = ['radio', 'checkbox'];

/** The base of every control: it has a role, shows that it is pressed, and marks a selection. */
export function Touchable({ role = 'button', style, onPress, ...pressableProps }: TouchableProps) {
  function handlePress() {
    if (SELECTION_ROLES.includes(role)) {
      playSelectionHaptic();
    }
    onPress();
  }

  return (
    <Pressable
      role={role}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      onPress={handlePress}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 } });
