export const ALERT_TYPES = ['new_request', 'status_change', 'message'] as const;
export type AlertType = (typeof ALERT_TYPES)[number];

export interface AlertPayload {
  /** Null for a test alert. */
  incidentId: string | null;
  title: string;
  body: string;
}

export interface Alert extends AlertPayload {
  id: string;
  type: AlertType;
}
