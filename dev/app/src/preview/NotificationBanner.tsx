import { useEffect } from 'react';
import { Column } from '@/components/layout/Flex';
import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles, RADII, SPACING } from '@/theme';
import { useNotificationTray } from './fakeNotifications';

const DISPLAY_DURATION_MS = 6000;

function dismissBanner() {
  useNotificationTray.setState({ alert: undefined });
}

/** Stands in for the system's notification banner, in the space of the status bar. */
export function NotificationBanner() {
  const styles = useStyles();
  const { alert, tapListener } = useNotificationTray();

  useEffect(() => {
    const timer = setTimeout(dismissBanner, DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [alert]);

  if (!alert) {
    return null;
  }
  return (
    <Touchable
      testID="notification"
      role="link"
      style={styles.banner}
      onPress={() => {
        dismissBanner();
        tapListener?.(alert);
      }}
    >
      <IconTile
        icon="notifications"
        size="small"
        tone={alert.type === 'new_request' ? 'danger' : 'primary'}
      />
      <Column grow gap="none">
        <AppText variant="caption" numberOfLines={1}>
          {alert.title}
        </AppText>
        <AppText variant="secondary" numberOfLines={1}>
          {alert.body}
        </AppText>
      </Column>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    position: 'absolute',
    top: SPACING.xs,
    left: SPACING.sm,
    right: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.chip,
    backgroundColor: colors.card,
    boxShadow: colors.floatingShadow,
  },
}));
