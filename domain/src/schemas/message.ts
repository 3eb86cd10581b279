import { z } from 'zod';
import { clientIdSchema, createRequiredTextSchema, idSchema } from './fields';
import { pageQuerySchema } from './pagination';

export const MESSAGE_THREADS = ['transport', 'team'] as const;
export type MessageThread = (typeof MESSAGE_THREADS)[number];

export const MAX_MESSAGE_LENGTH = 1000;

const threadReferenceSchema = z.object({ incidentId: idSchema, thread: z.enum(MESSAGE_THREADS) });
export type ThreadReference = z.infer<typeof threadReferenceSchema>;

export const messageInputSchema = threadReferenceSchema.extend({
  body: createRequiredTextSchema(MAX_MESSAGE_LENGTH, 'Type a message'),
  clientId: clientIdSchema,
});
export type MessageInput = z.infer<typeof messageInputSchema>;

export const messageListQuerySchema = pageQuerySchema.extend(threadReferenceSchema.shape);
export type MessageListQuery = z.infer<typeof messageListQuerySchema>;

export const readPositionSchema = threadReferenceSchema.extend({ messageId: idSchema });
export type ReadPosition = z.infer<typeof readPositionSchema>;

export interface Message extends MessageInput {
  id: string;
  /** Counts from 1 within the thread, without gaps. */
  sequence: number;
  orgId: string;
  orgName: string;
  senderId: string;
  senderName: string;
  sentAt: string;
}

export interface ThreadSummary extends ThreadReference {
  id: string;
  incidentNumber: string;
  lastMessage: Message;
  unreadCount: number;
}
