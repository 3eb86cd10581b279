import { signInSchema } from '@liftline/domain';
import { useStore } from 'zustand';
import { hasErrorCode } from '@/api/ApiError';
import { FormEmailField, FormPasswordField } from '@/components/composite/FormFields';
import { ErrorNotice } from '@/components/feedback/ErrorNotice';
import { Notice } from '@/components/feedback/Notice';
import { Column, Row } from '@/components/layout/Flex';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { TextButton } from '@/components/ui/TextButton';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import type { SignedOutScreenProps } from '@/navigation/routes';
import { useAppScope } from '@/providers/appScope';
import { getErrorCodeText } from '@/utils/errorText';
import { BrandHeader } from '../components/BrandHeader';
import { SignedOutLayout } from '../components/SignedOutLayout';
import { useSignIn } from '../hooks/useSignIn';

export function SignInScreen({ navigation }: SignedOutScreenProps<'SignIn'>) {
  const endReason = useStore(useAppScope().sessionStore, (state) => state.endReason);
  const signIn = useSignIn();
  const { form, control, submitForm, formError } = useSchemaForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    mutation: signIn,
  });

  return (
    <SignedOutLayout header={<BrandHeader />}>
      {signIn.isIdle && endReason === 'disabled' && (
        <Notice tone="danger" message={getErrorCodeText('ACCOUNT_DISABLED')} />
      )}
      {signIn.isIdle && endReason === 'expired' && (
        <Notice tone="warning" message={getErrorCodeText('UNAUTHENTICATED')} />
      )}
      {hasErrorCode(formError, 'NETWORK_ERROR') ? (
        <Notice
          tone="danger"
          icon="cloud-offline"
          message="Connect to sign in"
          action={{ label: 'Retry', onPress: submitForm }}
        />
      ) : (
        <ErrorNotice error={formError} onRetry={submitForm} />
      )}
      <FormEmailField
        control={control}
        name="email"
        label="Email"
        isRaised
        autoComplete="username"
        returnKeyType="next"
      />
      <FormPasswordField
        control={control}
        name="password"
        label="Password"
        isRaised
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <Row justify="flex-end">
        <TextButton
          label="Forgot password"
          onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
        />
      </Row>
      <Button label="Sign in" isLoading={signIn.isPending} onPress={submitForm} />
      <Column align="center" gap="sm">
        <TextButton
          label="I have an invitation code"
          onPress={() => navigation.navigate('SetPassword', { email: form.getValues('email') })}
        />
        <AppText variant="secondary" align="center">
          Need an account? Ask your organization’s administrator.
        </AppText>
      </Column>
    </SignedOutLayout>
  );
}
