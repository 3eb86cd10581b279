import type { Message, ThreadReference } from '@liftline/domain';
import { isSameDay } from 'date-fns/isSameDay';
import { useEffect, useRef } from 'react';
import { FlatList, ScrollView, StyleSheet } from 'react-native';
import { EmptyView } from '@/components/feedback/EmptyView';
import { ErrorNotice } from '@/components/feedback/ErrorNotice';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { Spinner } from '@/components/feedback/Spinner';
import { Column } from '@/components/layout/Flex';
import { ClockText } from '@/components/ui/ClockText';
import type { QueuedMessage } from '@/store/messageQueueStore';
import { SPACING } from '@/theme';
import { formatDay } from '@/utils/formatTime';
import { useQueuedMessages } from '../hooks/useMessageQueue';
import { useThreadMessages } from '../hooks/useThreadMessages';
import { isSameThread } from '../messageCache';
import { QueuedMessageBubble, SentMessageBubble } from './MessageBubble';

interface MessageListProps {
  thread: ThreadReference;
  emptyMessage: string;
}

type ListItem = Message | QueuedMessage;

function getItemTime(item: ListItem): string {
  return 'id' in item ? item.sentAt : item.queuedAt;
}

export function MessageList({ thread, emptyMessage }: MessageListProps) {
  const messagesQuery = useThreadMessages(thread);
  const sentMessages = messagesQuery.data ?? [];
  // A message's event can arrive before its response has removed it from the queue.
  const queuedMessages = useQueuedMessages().filter(
    (queued) =>
      isSameThread(queued, thread) &&
      !sentMessages.some(({ clientId }) => clientId === queued.clientId),
  );
  const lastQueuedId = queuedMessages.at(-1)?.clientId;
  const items: ListItem[] = [...queuedMessages.reverse(), ...sentMessages];
  const listRef = useRef<FlatList<ListItem>>(null);

  useEffect(() => {
    if (lastQueuedId) {
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [lastQueuedId]);

  if (items.length === 0) {
    return (
      <ScrollView keyboardDismissMode="on-drag" contentContainerStyle={styles.content}>
        {messagesQuery.data ? (
          <EmptyView icon="chatbubbles" title="No messages yet" message={emptyMessage} />
        ) : (
          <QueryFallback query={messagesQuery} />
        )}
      </ScrollView>
    );
  }

  function renderItem({ item, index }: { item: ListItem; index: number }) {
    const olderItem = items[index + 1];
    const startsDay = !olderItem || !isSameDay(getItemTime(olderItem), getItemTime(item));
    return (
      <Column gap="sm" style={styles.item}>
        {startsDay && (
          <ClockText
            variant="secondary"
            align="center"
            formatText={(now) => formatDay(getItemTime(item), now)}
          />
        )}
        {'id' in item ? (
          <SentMessageBubble message={item} />
        ) : (
          <QueuedMessageBubble message={item} />
        )}
      </Column>
    );
  }

  function loadOlderMessages() {
    if (messagesQuery.hasNextPage && !messagesQuery.isFetchingNextPage) {
      void messagesQuery.fetchNextPage();
    }
  }

  // An inverted list is anchored at its newest item, also when the keyboard changes its height.
  return (
    <FlatList
      ref={listRef}
      inverted
      tabIndex={0}
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => ('id' in item ? item.id : item.clientId)}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onEndReached={loadOlderMessages}
      onEndReachedThreshold={0.5}
      ListHeaderComponent={
        <ErrorNotice error={messagesQuery.error} onRetry={() => void messagesQuery.refetch()} />
      }
      ListFooterComponent={messagesQuery.isFetchingNextPage ? <Spinner /> : null}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  item: { paddingVertical: SPACING.xs },
});
