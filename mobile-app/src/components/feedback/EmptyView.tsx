import { StyleSheet } from 'react-native';
import { Column } from '@/components/layout/Flex';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { SPACING, type Tone } from '@/theme';

export interface EmptyViewProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** One sentence that says what to do. */
  message: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyView({ icon, tone, title, message, action }: EmptyViewProps) {
  return (
    <Column align="center" gap="lg" style={styles.view}>
      <IconTile icon={icon} tone={tone} size="large" />
      <Column gap="xs">
        <AppText variant="title" align="center">
          {title}
        </AppText>
        <AppText color="secondaryText" align="center">
          {message}
        </AppText>
      </Column>
      {action && <Button isCompact variant="outline" style={styles.button} {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  view: { paddingVertical: 56, paddingHorizontal: SPACING.xxl },
  button: { minWidth: 140 },
});
