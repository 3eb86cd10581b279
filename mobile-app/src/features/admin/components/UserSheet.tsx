import {
  ROLES_BY_ORGANIZATION_KIND,
  userUpdateSchema,
  type InvitedUser,
  type User,
} from '@liftline/domain';
import { hasErrorCode } from '@/api/ApiError';
import { FormNameField, FormPickerField } from '@/components/composite/FormFields';
import { ErrorNotice } from '@/components/feedback/ErrorNotice';
import { Notice } from '@/components/feedback/Notice';
import { Row } from '@/components/layout/Flex';
import { Sheet } from '@/components/layout/Sheet';
import { Button } from '@/components/ui/Button';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useConfirmation } from '@/providers/DialogHost';
import { useSession } from '@/providers/userScope';
import { listOptions, ROLE_LABELS } from '@/utils/labels';
import { useInvitationResend, useUserUpdate } from '../hooks/useUsers';

interface UserSheetProps {
  user: User | InvitedUser;
  onClose: () => void;
}

export function UserSheet({ user, onClose }: UserSheetProps) {
  const roles = ROLES_BY_ORGANIZATION_KIND[useSession().orgKind];
  const requestConfirmation = useConfirmation();
  const profileUpdate = useUserUpdate(user.id, onClose);
  const accessUpdate = useUserUpdate(user.id, onClose);
  const resend = useInvitationResend(onClose);
  const { form, control, submitForm, formError } = useSchemaForm({
    schema: userUpdateSchema,
    defaultValues: { name: user.name, role: user.role },
    mutation: profileUpdate,
  });

  const hasMailFailed = resend.isIdle
    ? 'invitationSent' in user && !user.invitationSent
    : hasErrorCode(resend.error, 'SERVICE_UNAVAILABLE');
  const resendInvitation = () => resend.mutate(user.id);
  const toggleAccess = () => accessUpdate.mutate({ active: !user.active });

  async function disableUser() {
    if (
      await requestConfirmation({
        title: `Disable ${user.name}?`,
        message: 'They are signed out at once, and Liftline’s data leaves their phone.',
        confirmLabel: 'Disable',
        isDestructive: true,
      })
    ) {
      toggleAccess();
    }
  }

  return (
    <Sheet
      title={user.name}
      subtitle={user.email}
      hasUnsavedInput={form.formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={formError} onRetry={submitForm} />
          <ErrorNotice error={accessUpdate.error} onRetry={toggleAccess} />
          <Button label="Save" isLoading={profileUpdate.isPending} onPress={submitForm} />
        </>
      }
    >
      {hasMailFailed ? (
        <Notice
          tone="danger"
          icon="mail"
          message="The invitation email could not be sent. The user is saved, so you can resend it."
        />
      ) : (
        <ErrorNotice error={resend.error} onRetry={resendInvitation} />
      )}
      <FormNameField control={control} name="name" label="Name" isRequired />
      <FormPickerField
        control={control}
        name="role"
        label="Role"
        isRequired
        options={listOptions(ROLE_LABELS, roles)}
      />
      <Row wrap>
        {user.active ? (
          <Button
            grow
            isCompact
            variant="dangerOutline"
            label="Disable user"
            isLoading={accessUpdate.isPending}
            onPress={() => void disableUser()}
          />
        ) : (
          <Button
            grow
            isCompact
            variant="outline"
            label="Enable user"
            isLoading={accessUpdate.isPending}
            onPress={toggleAccess}
          />
        )}
        {user.invited && user.active && (
          <Button
            grow
            isCompact
            variant="outline"
            label="Resend invitation"
            isLoading={resend.isPending}
            onPress={resendInvitation}
          />
        )}
      </Row>
    </Sheet>
  );
}
