import { z } from 'zod';
import { formatTypeAndMode, getIncidentStateLabel, STATUS_LABELS } from './labels';
import type { Incident } from './schemas/incident';
import { MESSAGE_THREADS } from './schemas/message';

export const ALERT_TYPES = ['new_request', 'status_change', 'message'] as const;
export type AlertType = (typeof ALERT_TYPES)[number];

// Android fixes a channel's sound when the channel is created, so a new tone needs a new channelId.
export const ALERT_TONES: Record<
  AlertType,
  { soundFile: string; channelId: string; label: string }
> = {
  new_request: { soundFile: 'new_request.wav', channelId: 'new_request_v1', label: 'New request' },
  status_change: {
    soundFile: 'status_change.wav',
    channelId: 'status_change_v1',
    label: 'Status change',
  },
  message: { soundFile: 'message.wav', channelId: 'message_v1', label: 'Message' },
};

export const alertSchema = z.object({
  id: z.string(),
  type: z.enum(ALERT_TYPES),
  /** Null for a test alert. */
  incidentId: z.string().nullable().default(null),
  /** Set for a message alert. */
  thread: z.enum(MESSAGE_THREADS).optional(),
  title: z.string(),
  body: z.string(),
});
export type Alert = z.infer<typeof alertSchema>;
export type AlertPayload = Omit<Alert, 'id' | 'type'>;

export const testAlertSchema = alertSchema.pick({ type: true });

export const pushTokenSchema = z.object({
  token: z.string().regex(/^[!-~]{1,1000}$/, 'token must have 1 to 1,000 visible ASCII characters'),
  platform: z.enum(['ios', 'android']),
});
export type PushToken = z.infer<typeof pushTokenSchema>;

/** Alerts appear on lock screens, so the text is built from these fields and no others. */
export type AlertSubject = Pick<Incident, 'id' | 'number' | 'type' | 'mode' | 'status' | 'abort'>;

export function buildAlertPayload(
  type: AlertType,
  incident: AlertSubject,
  headline?: string,
): AlertPayload {
  const defaultHeadlines = {
    new_request: 'New request',
    // An aborted incident keeps its label after it is cancelled, but the news is the cancellation.
    status_change:
      incident.status === 'cancelled' ? STATUS_LABELS.cancelled : getIncidentStateLabel(incident),
    message: 'New message',
  };
  return {
    incidentId: incident.id,
    title: `${headline ?? defaultHeadlines[type]} · ${incident.number}`,
    body: formatTypeAndMode(incident),
  };
}
