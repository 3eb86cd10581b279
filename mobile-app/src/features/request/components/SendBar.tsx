import { formatDegreesMinutes, type Coordinates } from '@liftline/domain';
import { useIsMutating } from '@tanstack/react-query';
import { isUnconfirmed } from '@/api/ApiError';
import { ErrorNotice } from '@/components/feedback/ErrorNotice';
import { NotConfirmedNotice } from '@/components/feedback/NotConfirmedNotice';
import { Notice } from '@/components/feedback/Notice';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { GuardedButton } from '@/components/ui/GuardedButton';
import { useCallPhone } from '@/hooks/useCallPhone';
import { useIsOnline } from '@/hooks/useConnection';
import type { Draft } from '@/store/draftStore';
import { formatPhone } from '@/utils/phone';
import { useRequestFormContext } from '../hooks/useRequestForm';
import { SEND_REQUEST_MUTATION, useSendRequest } from '../hooks/useSendRequest';
import { useTransportCompanies } from '../hooks/useTransportCompanies';
import { SendWarnings } from './SendWarnings';

interface SendBarProps {
  draft: Draft;
  pickup: Coordinates;
}

export function SendBar({ draft, pickup }: SendBarProps) {
  const { selectedCompany: company } = useTransportCompanies(draft.payload);
  const { setValue } = useRequestFormContext();
  const isOnline = useIsOnline();
  const callPhone = useCallPhone();
  const request = useSendRequest();
  // Also true for a send that began before this screen was last opened.
  const isSending = useIsMutating(SEND_REQUEST_MUTATION) > 0;

  if (draft.isLocked && !isSending) {
    return <NotConfirmedNotice recipient={company} onRetry={() => request.mutate(draft)} />;
  }

  function sendRequest() {
    if (company) {
      setValue('transportOrgId', company.id);
      request.mutate({ ...draft, payload: { ...draft.payload, transportOrgId: company.id } });
    }
  }

  const isBlocked = !isSending && (!isOnline || !company);
  return (
    <>
      {!company && (
        <AppText variant="secondary" align="center">
          Choose a transport company in step 1.
        </AppText>
      )}
      {company && isBlocked && (
        <Notice
          tone="warning"
          icon="cloud-offline"
          title="Can’t send while offline"
          message={`Your draft is saved. Call ${company.name} and read:`}
        >
          <AppText selectable variant="title" color="warningText" align="center">
            {formatDegreesMinutes(pickup)}
          </AppText>
          <Button
            isCompact
            icon="call"
            label={`Call ${formatPhone(company.dispatchPhone)}`}
            onPress={() => callPhone(company.dispatchPhone)}
          />
        </Notice>
      )}
      {!isSending && !isBlocked && <SendWarnings draft={draft} pickup={pickup} />}
      {draft.wasUnlocked && !isSending && !isBlocked && (
        <Notice tone="danger" message="Your request did not arrive. Send it again." />
      )}
      {!isUnconfirmed(request.error) && <ErrorNotice error={request.error} onRetry={sendRequest} />}
      <GuardedButton
        variant="danger"
        icon="paper-plane"
        label="Send request"
        isDisabled={isBlocked}
        isLoading={isSending}
        onPress={sendRequest}
      />
    </>
  );
}
