import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { MaxFontScaleContext } from '@/components/ui/AppText';
import { useClock } from '@/hooks/useClock';
import { useConnectionStatus } from '@/hooks/useConnection';
import { useUserScope } from '@/providers/userScope';
import { FIXED_BAR_FONT_SCALE, SPACING } from '@/theme';
import { joinParts } from '@/utils/formatText';
import { formatDateTime } from '@/utils/formatTime';
import { Notice } from './Notice';

export function ConnectionBanner() {
  const status = useConnectionStatus();
  const lastUpdatedAt = useStore(useUserScope().freshnessStore, (state) => state.lastUpdatedAt);
  const message = useClock((now) =>
    joinParts(
      'Offline',
      lastUpdatedAt !== null && `last updated ${formatDateTime(lastUpdatedAt, now)}`,
    ),
  );

  if (status !== 'offline') {
    return null;
  }
  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <MaxFontScaleContext value={FIXED_BAR_FONT_SCALE}>
        <Notice tone="warning" icon="cloud-offline" message={message} />
      </MaxFontScaleContext>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    zIndex: 1,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
    paddingHorizontal: SPACING.lg,
  },
});
