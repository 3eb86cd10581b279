import { passwordResetRequestSchema } from '@liftline/domain';
import { FormEmailField } from '@/components/composite/FormFields';
import { ErrorNotice } from '@/components/feedback/ErrorNotice';
import { Row } from '@/components/layout/Flex';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { TextButton } from '@/components/ui/TextButton';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import type { SignedOutScreenProps } from '@/navigation/routes';
import { SignedOutLayout } from '../components/SignedOutLayout';
import { usePasswordResetRequest } from '../hooks/useSignIn';

export function PasswordResetScreen({ navigation, route }: SignedOutScreenProps<'ForgotPassword'>) {
  const resetRequest = usePasswordResetRequest((email) =>
    navigation.navigate('SetPassword', { email, isReset: true }),
  );
  const { form, control, submitForm, formError } = useSchemaForm({
    schema: passwordResetRequestSchema,
    defaultValues: route.params,
    mutation: resetRequest,
  });

  return (
    <SignedOutLayout
      header={<ScreenHeader title="Forgot password" onBack={() => navigation.goBack()} />}
    >
      <AppText color="secondaryText">
        Enter the email you sign in with. We’ll send a code for setting a new password.
      </AppText>
      <ErrorNotice error={formError} onRetry={submitForm} />
      <FormEmailField
        control={control}
        name="email"
        label="Email"
        isRaised
        autoComplete="username"
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <Button label="Send code" isLoading={resetRequest.isPending} onPress={submitForm} />
      <Row justify="center">
        <TextButton
          label="I already have a code"
          onPress={() => navigation.navigate('SetPassword', { email: form.getValues('email') })}
        />
      </Row>
    </SignedOutLayout>
  );
}
