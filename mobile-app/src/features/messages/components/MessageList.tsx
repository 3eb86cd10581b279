import type { Message, ThreadReference } from '@liftline/domain';
import { isSameDay } from 'date-fns/isSameDay';
import { useEffect, useRef, useState } from 'react';
import { FlatList, ScrollView, StyleSheet } from 'react-native';
import { EmptyView } from '@/components/feedback/EmptyView';
import { ErrorNotice } from '@/components/feedback/ErrorNotice';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { Spinner } from '@/components/feedback/Spinner';
import { Column } from '@/components/layout/Flex';
import { Button } from '@/components/ui/Button';
import { ClockText } from '@/components/ui/ClockText';
import type { QueuedMessage } from '@/store/messageQueueStore';
import { SPACING } from '@/theme';
import { formatCount } from '@/utils/formatText';
import { formatDay } from '@/utils/formatTime';
import { useQueuedMessages } from '../hooks/useMessageQueue';
import { useThreadMessages } from '../hooks/useThreadMessages';
import { useUnreadCount } from '../hooks/useThreads';
import { isSameThread } from '../messageCache';
import { QueuedMessageBubble, SentMessageBubble } from './MessageBubble';

interface MessageListProps {
  thread: ThreadReference;
  emptyMessage: string;
}

const NEWEST_ITEM_OFFSET = 40;

type ListItem = Message | QueuedMessage;

function getItemTime(item: ListItem): string {
  return 'id' in item ? item.sentAt : item.queuedAt;
}

export function MessageList({ thread, emptyMessage }: MessageListProps) {
  const [isAtNewest, setIsAtNewest] = useState(true);
  const messagesQuery = useThreadMessages(thread, isAtNewest);
  const unreadCount = useUnreadCount(thread);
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
    <>
      <FlatList
        ref={listRef}
        onScroll={({ nativeEvent }) =>
          setIsAtNewest(nativeEvent.contentOffset.y < NEWEST_ITEM_OFFSET)
        }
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
      {!isAtNewest && unreadCount > 0 && (
        <Button
          isCompact
          icon="arrow-down"
          label={formatCount(unreadCount, 'new message')}
          style={styles.newMessageButton}
          onPress={() => listRef.current?.scrollToOffset({ offset: 0 })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  item: { paddingVertical: SPACING.xs },
  newMessageButton: { alignSelf: 'center', marginVertical: SPACING.sm },
});
