import {
  countCharacters,
  MAX_MESSAGE_LENGTH,
  messageInputSchema,
  type ThreadReference,
} from '@liftline/domain';
import { useState } from 'react';
import { useStore } from 'zustand';
import { Notice } from '@/components/feedback/Notice';
import { Column, Row } from '@/components/layout/Flex';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { useUserScope } from '@/providers/userScope';
import { playErrorHaptic } from '@/utils/haptics';
import { useMessageQueue } from '../hooks/useMessageQueue';

const COUNTER_THRESHOLD = 900;
const PLACEHOLDERS = { transport: 'Message transport team', team: 'Message my team only' };

/** Each thread keeps its own text, so words typed for one cannot be sent to the other. */
export function MessageComposer({
  thread,
  isReadOnly,
}: {
  thread: ThreadReference;
  isReadOnly: boolean;
}) {
  const { messageQueueStore } = useUserScope();
  const { enqueueMessage } = useMessageQueue();
  const threadKey = `${thread.incidentId}:${thread.thread}`;
  const text = useStore(messageQueueStore, (state) => state.composerTexts[threadKey] ?? '');
  const [error, setError] = useState<string>();
  const characterCount = countCharacters(text.trim());

  function saveText(nextText: string) {
    setError(undefined);
    messageQueueStore.setState(({ composerTexts }) => ({
      composerTexts: { ...composerTexts, [threadKey]: nextText || undefined },
    }));
  }

  function sendText() {
    const body = messageInputSchema.shape.body.safeParse(text);
    if (body.success) {
      enqueueMessage(thread, body.data);
      saveText('');
    } else {
      playErrorHaptic();
      setError(body.error.issues[0]?.message);
    }
  }

  if (isReadOnly) {
    return (
      <Notice
        tone="neutral"
        icon="lock-closed"
        message="This incident is closed. Messages are read-only."
      >
        {text !== '' && (
          <AppText selectable numberOfLines={4}>
            Not sent: {text}
          </AppText>
        )}
      </Notice>
    );
  }
  return (
    <>
      {characterCount >= COUNTER_THRESHOLD && (
        <AppText
          variant="secondary"
          color={characterCount > MAX_MESSAGE_LENGTH ? 'dangerText' : undefined}
          align="right"
        >
          {characterCount} / {MAX_MESSAGE_LENGTH}
        </AppText>
      )}
      <Row align="flex-start">
        <Column grow>
          <TextField
            label="Message"
            isLabelHidden
            placeholder={PLACEHOLDERS[thread.thread]}
            multiline
            returnKeyType="default"
            submitBehavior="newline"
            value={text}
            error={error}
            onChangeText={saveText}
          />
        </Column>
        <IconButton variant="solid" icon="send" label="Send message" onPress={sendText} />
      </Row>
    </>
  );
}
