import type { Message } from '@liftline/domain';
import { View } from 'react-native';
import { Column, Row } from '@/components/layout/Flex';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { TextButton } from '@/components/ui/TextButton';
import { useCopyText } from '@/hooks/useCopyText';
import { useSession } from '@/providers/userScope';
import type { QueuedMessage } from '@/store/messageQueueStore';
import { createThemedStyles, RADII, SPACING, useColors, type ColorName } from '@/theme';
import { getErrorCodeText } from '@/utils/errorText';
import { joinParts } from '@/utils/formatText';
import { formatClockTime } from '@/utils/formatTime';
import { useMessageQueue } from '../hooks/useMessageQueue';

function Bubble({ body, fill, color }: { body: string; fill: ColorName; color: ColorName }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={[styles.bubble, { backgroundColor: colors[fill] }]}>
      <AppText selectable color={color}>
        {body}
      </AppText>
    </View>
  );
}

export function SentMessageBubble({ message }: { message: Message }) {
  const isOwn = message.senderId === useSession().user.id;
  return (
    <Column accessible gap="xs" align={isOwn ? 'flex-end' : 'flex-start'}>
      {!isOwn && (
        <AppText variant="secondary" numberOfLines={2}>
          {joinParts(message.senderName, message.orgName)}
        </AppText>
      )}
      <Bubble
        body={message.body}
        fill={isOwn ? 'primarySolid' : 'card'}
        color={isOwn ? 'onSolid' : 'text'}
      />
      <Row gap="xs">
        <AppText variant="secondary">
          {joinParts(formatClockTime(message.sentAt), isOwn && 'Sent')}
        </AppText>
        {isOwn && <Icon name="checkmark" size={14} />}
      </Row>
    </Column>
  );
}

export function QueuedMessageBubble({ message }: { message: QueuedMessage }) {
  const { clientId, body, rejectionCode } = message;
  const { removeMessage, setRejection } = useMessageQueue();
  const copyText = useCopyText();

  if (!rejectionCode) {
    return (
      <Column accessible gap="xs" align="flex-end">
        <Bubble body={body} fill="primaryFill" color="primaryText" />
        <Row gap="xs">
          <AppText variant="secondary">Pending</AppText>
          <Icon name="time-outline" size={14} />
        </Row>
      </Column>
    );
  }
  return (
    <Column gap="xs" align="flex-end">
      <Bubble body={body} fill="dangerFill" color="dangerText" />
      <AppText role="alert" variant="secondary" color="dangerText" align="right">
        {joinParts('Failed', getErrorCodeText(rejectionCode))}
      </AppText>
      <Row gap="md">
        <TextButton label="Delete" onPress={() => removeMessage(clientId)} />
        <TextButton label="Copy text" onPress={() => copyText(body, 'Message copied')} />
        {rejectionCode !== 'INCIDENT_CLOSED' && (
          <TextButton label="Retry" onPress={() => setRejection(clientId, undefined)} />
        )}
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bubble: {
    maxWidth: '82%',
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm + 2,
    borderRadius: RADII.input,
    boxShadow: colors.cardShadow,
  },
}));
