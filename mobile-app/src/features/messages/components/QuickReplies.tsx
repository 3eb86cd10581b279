import type { Incident, ThreadReference } from '@liftline/domain';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useDebouncedCallback } from 'use-debounce';
import { ScrollRow } from '@/components/layout/Flex';
import { Chip } from '@/components/ui/Chip';
import { DOUBLE_TAP_INTERVAL_MS } from '@/components/ui/GuardedButton';
import { useSession } from '@/providers/userScope';
import { SPACING } from '@/theme';
import { useMessageQueue } from '../hooks/useMessageQueue';

const QUICK_REPLIES = {
  requester: {
    air: ['LZ is secure', 'Aircraft in sight', 'Copy', 'Patient is ready'],
    ground: ['Patient is ready', 'Vehicle in sight', 'Copy'],
  },
  company: {
    air: ['Any hazards at the LZ?', '5 minutes out', 'Copy'],
    ground: ['Which entrance?', '5 minutes out', 'Copy'],
  },
};

export function QuickReplies({
  incident,
  thread,
}: {
  incident: Incident;
  thread: ThreadReference;
}) {
  const { enqueueMessage } = useMessageQueue();
  const sendReply = useDebouncedCallback(enqueueMessage, DOUBLE_TAP_INTERVAL_MS, {
    leading: true,
    trailing: false,
  });
  const side = incident.requestingOrgId === useSession().orgId ? 'requester' : 'company';
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);

  if (isKeyboardVisible) {
    return null;
  }
  return (
    <View style={styles.replies}>
      <ScrollRow>
        {QUICK_REPLIES[side][incident.mode === 'ground' ? 'ground' : 'air'].map((reply) => (
          <Chip key={reply} label={reply} onPress={() => sendReply(thread, reply)} />
        ))}
      </ScrollRow>
    </View>
  );
}

const styles = StyleSheet.create({
  replies: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
