import {
  ROLES_BY_ORGANIZATION_KIND,
  userInvitationSchema,
  type InvitedUser,
} from '@liftline/domain';
import { FormEmailField, FormNameField, FormPickerField } from '@/components/composite/FormFields';
import { SubmitButton } from '@/components/composite/SubmitButton';
import { Sheet } from '@/components/layout/Sheet';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useSession } from '@/providers/userScope';
import { listOptions, ROLE_LABELS } from '@/utils/labels';
import { useUserInvitation } from '../hooks/useUsers';

interface InvitationSheetProps {
  onInvited: (user: InvitedUser) => void;
  onClose: () => void;
}

export function InvitationSheet({ onInvited, onClose }: InvitationSheetProps) {
  const roles = ROLES_BY_ORGANIZATION_KIND[useSession().orgKind];
  const invitation = useUserInvitation(onInvited);
  const { form, control, submitForm, formError } = useSchemaForm({
    schema: userInvitationSchema,
    defaultValues: { name: '', email: '', role: roles[0] },
    mutation: invitation,
  });

  return (
    <Sheet
      title="Invite a user"
      subtitle="They get an email with a code that works for 7 days."
      hasUnsavedInput={form.formState.isDirty}
      onClose={onClose}
      footer={
        <SubmitButton
          error={formError}
          label="Send invitation"
          isLoading={invitation.isPending}
          onPress={submitForm}
        />
      }
    >
      <FormNameField control={control} name="name" label="Name" isRequired returnKeyType="next" />
      <FormEmailField control={control} name="email" label="Email" isRequired autoComplete="off" />
      <FormPickerField
        control={control}
        name="role"
        label="Role"
        isRequired
        options={listOptions(ROLE_LABELS, roles)}
      />
    </Sheet>
  );
}
