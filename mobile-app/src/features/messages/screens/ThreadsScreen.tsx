import type { ThreadSummary } from '@liftline/domain';
import { ListRow } from '@/components/composite/ListRow';
import { ConnectionPill } from '@/components/feedback/ConnectionPill';
import { Notice } from '@/components/feedback/Notice';
import { Column } from '@/components/layout/Flex';
import { QueryList } from '@/components/layout/QueryList';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Card } from '@/components/ui/Card';
import { ClockText } from '@/components/ui/ClockText';
import { CountBadge } from '@/components/ui/CountBadge';
import { IconTile } from '@/components/ui/IconTile';
import { Pill } from '@/components/ui/Pill';
import { useAppNavigation } from '@/navigation/routes';
import { useSession } from '@/providers/userScope';
import { formatCount } from '@/utils/formatText';
import { formatTimeOrDate } from '@/utils/formatTime';
import { useQueuedMessages } from '../hooks/useMessageQueue';
import { useThreads, useUnreadCount } from '../hooks/useThreads';
import { THREAD_LABELS } from '@/utils/labels';

function ThreadCard({ summary }: { summary: ThreadSummary }) {
  const { incidentId, incidentNumber, thread, lastMessage, unreadCount } = summary;
  const navigation = useAppNavigation();
  const senderName = lastMessage.senderId === useSession().user.id ? 'You' : lastMessage.senderName;
  const tone = thread === 'team' ? 'neutral' : 'primary';

  return (
    <Card isList>
      <ListRow
        leading={<IconTile icon="chatbubbles" tone={tone} />}
        title={incidentNumber}
        subtitle={`${senderName}: ${lastMessage.body}`}
        footnote={
          <Pill
            label={THREAD_LABELS[thread]}
            icon={thread === 'team' ? 'lock-closed' : 'people'}
            tone={tone}
          />
        }
        trailing={
          <Column align="flex-end" gap="xs">
            <ClockText
              variant="secondary"
              formatText={(now) => formatTimeOrDate(lastMessage.sentAt, now)}
            />
            <CountBadge count={unreadCount} />
          </Column>
        }
        onPress={() => navigation.navigate('IncidentMessages', { incidentId, thread })}
      />
    </Card>
  );
}

export function ThreadsScreen() {
  const navigation = useAppNavigation();
  const threadsQuery = useThreads();
  const unreadCount = useUnreadCount();
  const failedMessages = useQueuedMessages().filter((message) => message.rejectionCode);
  const [firstFailure] = failedMessages;

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title="Messages"
          subtitle={
            unreadCount > 0 ? `${unreadCount} unread` : threadsQuery.data && 'Nothing unread'
          }
          trailing={<ConnectionPill />}
        />
      }
    >
      <QueryList
        query={threadsQuery}
        header={
          firstFailure && (
            <Notice
              tone="danger"
              message={`${formatCount(failedMessages.length, 'message')} failed to send.`}
              action={{
                label: 'Show',
                onPress: () =>
                  navigation.navigate('IncidentMessages', {
                    incidentId: firstFailure.incidentId,
                    thread: firstFailure.thread,
                  }),
              }}
            />
          )
        }
        empty={{
          icon: 'chatbubbles',
          title: 'No messages',
          message: 'Open an incident and tap Messages to write one.',
        }}
        renderItem={(summary) => <ThreadCard summary={summary} />}
      />
    </Screen>
  );
}
