import { MIN_PASSWORD_LENGTH, setPasswordSchema } from '@liftline/domain';
import {
  FormEmailField,
  FormPasswordField,
  FormTextField,
} from '@/components/composite/FormFields';
import { SubmitButton } from '@/components/composite/SubmitButton';
import { EmptyView } from '@/components/feedback/EmptyView';
import { Notice } from '@/components/feedback/Notice';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import type { SignedOutScreenProps } from '@/navigation/routes';
import { SignedOutLayout } from '../components/SignedOutLayout';
import { useSetPassword } from '../hooks/useSignIn';

export function SetPasswordScreen({ navigation, route }: SignedOutScreenProps<'SetPassword'>) {
  const { email, isReset } = route.params;
  const { setPassword, signIn } = useSetPassword();
  const { control, submitForm, formError } = useSchemaForm({
    schema: setPasswordSchema,
    defaultValues: { email, code: '', password: '' },
    mutation: setPassword,
  });
  const header = <ScreenHeader title="Set password" onBack={() => navigation.goBack()} />;

  // The code is used up by now, so submitting the form again could only fail.
  if (signIn.isError) {
    return (
      <SignedOutLayout header={header}>
        <EmptyView
          icon="checkmark"
          tone="success"
          title="Your password is set"
          message="Sign in with it to continue."
          action={{ label: 'Go to sign in', onPress: () => navigation.popToTop() }}
        />
      </SignedOutLayout>
    );
  }
  return (
    <SignedOutLayout header={header}>
      <Notice
        tone="primary"
        icon="mail"
        message={
          isReset
            ? `If ${email} has an account, a code is on its way. It works for 1 hour.`
            : 'Enter the code from your email, and choose a password.'
        }
      />
      <FormEmailField
        control={control}
        name="email"
        label="Email"
        isRaised
        autoComplete="username"
        returnKeyType="next"
      />
      <FormTextField
        control={control}
        name="code"
        label="Code"
        icon="key-outline"
        isRaised
        placeholder="XXXX-XXXX-XXXX"
        autoCapitalize="characters"
        autoComplete="one-time-code"
        autoCorrect={false}
        returnKeyType="next"
      />
      <FormPasswordField
        control={control}
        name="password"
        label="New password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters`}
        isRaised
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <SubmitButton
        error={formError}
        label="Set password and sign in"
        isLoading={setPassword.isPending || signIn.isPending}
        onPress={submitForm}
      />
    </SignedOutLayout>
  );
}
