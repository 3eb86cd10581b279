import { useEffect } from 'react';
import { ListRow } from '@/components/composite/ListRow';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { createThemedStyles, SPACING } from '@/theme';
import { useNotificationTray } from './fakeNotifications';

const DISPLAY_DURATION_MS = 5000;

function dismissBanner() {
  useNotificationTray.setState({ alert: undefined });
}

/** Stands in for the system's notification banner. */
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
    <Card isList testID="notification" style={styles.banner}>
      <ListRow
        leading={
          <IconTile
            icon="notifications"
            size="small"
            tone={alert.type === 'new_request' ? 'danger' : 'primary'}
          />
        }
        title={alert.title}
        subtitle={alert.body}
        onPress={() => {
          dismissBanner();
          tapListener?.(alert);
        }}
      />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The left margin leaves the back button free, since this banner cannot be swiped away.
  banner: {
    position: 'absolute',
    top: SPACING.xs,
    left: 72,
    right: SPACING.sm,
    boxShadow: colors.floatingShadow,
  },
}));
