import { getIncidentStateLabel, isTurnedDown, type MessageThread } from '@liftline/domain';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { LoadingScreen } from '@/components/layout/LoadingScreen';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { AppText } from '@/components/ui/AppText';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useIncident } from '@/features/incidents/hooks/useIncident';
import { getOtherOrganization } from '@/features/incidents/incidentText';
import type { ScreenProps } from '@/navigation/routes';
import { useSession } from '@/providers/userScope';
import { joinParts } from '@/utils/formatText';
import { MessageComposer } from '../components/MessageComposer';
import { MessageList } from '../components/MessageList';
import { QuickReplies } from '../components/QuickReplies';
import { useUnreadCount } from '../hooks/useThreads';
import { THREAD_LABELS } from '@/utils/labels';

export function IncidentMessagesScreen({ navigation, route }: ScreenProps<'IncidentMessages'>) {
  const { incidentId, thread } = route.params;
  const { organization } = useSession();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const incidentQuery = useIncident(incidentId);
  const otherUnreadCount = useUnreadCount({
    incidentId,
    thread: thread === 'team' ? 'transport' : 'team',
  });

  const incident = incidentQuery.data;
  if (!incident) {
    return <LoadingScreen title="Messages" query={incidentQuery} />;
  }

  const isOpen = incident.closedAt === null;
  const otherName = getOtherOrganization(incident, organization.id).name;
  const formatThreadLabel = (option: MessageThread) =>
    option !== thread && otherUnreadCount > 0
      ? `${THREAD_LABELS[option]} (${otherUnreadCount})`
      : THREAD_LABELS[option];

  const header = (
    <ScreenHeader
      title="Messages"
      subtitle={joinParts(incident.number, getIncidentStateLabel(incident))}
      isDanger={isTurnedDown(incident)}
      onBack={() => navigation.goBack()}
    >
      {/* With the keyboard open, a small phone needs this row's height for the messages. */}
      {!isKeyboardVisible && (
        <SegmentedControl
          isOnHeader
          label="Thread"
          options={[
            { value: 'transport', label: formatThreadLabel('transport') },
            { value: 'team', label: formatThreadLabel('team'), icon: 'lock-closed' },
          ]}
          value={thread}
          onChange={(nextThread) => navigation.setParams({ thread: nextThread })}
        />
      )}
      <AppText variant="secondary" color="onSolid" align="center" numberOfLines={2}>
        {thread === 'team'
          ? `Visible only to ${organization.name}`
          : `Visible to your team and ${otherName}`}
      </AppText>
    </ScreenHeader>
  );

  return (
    <Screen
      header={header}
      isScrollable={false}
      footer={<MessageComposer key={thread} thread={route.params} isReadOnly={!isOpen} />}
    >
      <MessageList
        key={thread}
        thread={route.params}
        emptyMessage={
          isOpen ? 'Write below, or tap a quick reply.' : 'Nobody wrote in this thread.'
        }
      />
      {isOpen && <QuickReplies incident={incident} thread={route.params} />}
    </Screen>
  );
}
