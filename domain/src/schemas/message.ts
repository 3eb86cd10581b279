export const MESSAGE_THREADS = ['transport', 'team'] as const;
export type MessageThread = (typeof MESSAGE_THREADS)[number];

export interface Message {
  id: string;
  incidentId: string;
  thread: MessageThread;
  orgId: string;
  orgName: string;
  senderId: string;
  senderName: string;
  body: string;
  sentAt: string;
  clientId: string;
}
