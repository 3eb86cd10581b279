import { ALERT_TONES, type AlertType, type PushToken } from '@liftline/domain';
import { assignPushToken } from '../../repositories/alertRecipients';
import type { UserContext } from '../context';
import { deliverAlert } from './deliverAlert';

export function registerPushToken(
  { database, actor }: UserContext,
  pushToken: PushToken,
): Promise<void> {
  return assignPushToken(database, actor.sessionId, pushToken);
}

export function sendTestAlert(context: UserContext, type: AlertType): Promise<void> {
  const { actor } = context;
  return deliverAlert(context, {
    type,
    payload: {
      incidentId: null,
      title: `Test alert · ${ALERT_TONES[type].label}`,
      body: 'Alerts reach this phone.',
    },
    orgIds: [actor.orgId],
    isRecipient: (user) => user.id === actor.userId,
  });
}
