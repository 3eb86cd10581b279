import { StyleSheet } from 'react-native';
import { useClock } from '@/hooks/useClock';
import { AppText, type AppTextProps } from './AppText';

interface ClockTextProps extends Omit<AppTextProps, 'children'> {
  formatText: (now: number) => string;
}

/** Text that depends on the current time. A clock tick re-renders it and nothing around it. */
export function ClockText({ formatText, style, ...textProps }: ClockTextProps) {
  return (
    <AppText style={[styles.text, style]} {...textProps}>
      {useClock(formatText)}
    </AppText>
  );
}

const styles = StyleSheet.create({ text: { fontVariant: ['tabular-nums'] } });
