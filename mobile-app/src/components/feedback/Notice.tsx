import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Column, Row } from '@/components/layout/Flex';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { TextButton, type TextAction } from '@/components/ui/TextButton';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { RADII, SPACING, useColors, type Tone } from '@/theme';

interface NoticeProps {
  tone: Tone;
  icon?: IconName;
  title?: string;
  message: string;
  action?: TextAction;
  /** Shown under the text, such as buttons. */
  children?: ReactNode;
}

const DEFAULT_ICONS: Record<Tone, IconName> = {
  primary: 'information-circle',
  neutral: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

export function Notice({
  tone,
  icon = DEFAULT_ICONS[tone],
  title,
  message,
  action,
  children,
}: NoticeProps) {
  const colors = useColors();
  const textColor = `${tone}Text` as const;
  const actionButton = action && <TextButton {...action} color={textColor} />;
  // Beside large text, the action would leave the message a column of single words.
  const isActionBelow = useWindowDimensions().fontScale > 1.2;
  useAnnouncement(tone === 'danger' ? (title ?? message) : undefined);

  return (
    <Column
      gap="sm"
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[`${tone}Fill`] }]}
    >
      <Row align={title ? 'flex-start' : 'center'}>
        <Icon name={icon} color={textColor} />
        <Column grow gap="none">
          {title ? (
            <AppText variant="cardTitle" color={textColor}>
              {title}
            </AppText>
          ) : null}
          <AppText variant="label" color={textColor}>
            {message}
          </AppText>
        </Column>
        {!isActionBelow && actionButton}
      </Row>
      {isActionBelow && actionButton}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.md, paddingVertical: 10, borderRadius: RADII.tile },
});
