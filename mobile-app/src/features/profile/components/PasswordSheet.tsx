import { changePasswordSchema, MIN_PASSWORD_LENGTH } from '@liftline/domain';
import { FormPasswordField } from '@/components/composite/FormFields';
import { SubmitButton } from '@/components/composite/SubmitButton';
import { Sheet } from '@/components/layout/Sheet';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { usePasswordChange } from '../hooks/usePasswordChange';

export function PasswordSheet({ onClose }: { onClose: () => void }) {
  const passwordChange = usePasswordChange(onClose);
  const { form, control, submitForm, formError } = useSchemaForm({
    schema: changePasswordSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    mutation: passwordChange,
  });

  return (
    <Sheet
      title="Change password"
      subtitle="This signs you out on your other phones."
      hasUnsavedInput={form.formState.isDirty}
      onClose={onClose}
      footer={
        <SubmitButton
          error={formError}
          label="Save password"
          isLoading={passwordChange.isPending}
          onPress={submitForm}
        />
      }
    >
      <FormPasswordField
        control={control}
        name="currentPassword"
        label="Current password"
        autoComplete="current-password"
        returnKeyType="next"
      />
      <FormPasswordField
        control={control}
        name="newPassword"
        label="New password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters`}
        autoComplete="new-password"
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}
