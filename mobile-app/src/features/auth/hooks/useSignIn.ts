import type { SetPasswordInput, SignInInput } from '@liftline/domain';
import { useMutation } from '@tanstack/react-query';
import { useAppScope } from '@/providers/appScope';

export function useSignIn() {
  const { signInService, sessionStore } = useAppScope();
  return useMutation({
    mutationFn: async (input: SignInInput) =>
      sessionStore.getState().saveSession(await signInService.signIn(input)),
  });
}

export function usePasswordResetRequest(onSent: (email: string) => void) {
  const { signInService } = useAppScope();
  return useMutation({
    mutationFn: signInService.requestPasswordReset,
    onSuccess: (_result, { email }) => onSent(email),
  });
}

/** Redeems a code, then signs in with the new password. */
export function useSetPassword() {
  const { signInService } = useAppScope();
  const signIn = useSignIn();
  const setPassword = useMutation({
    mutationFn: signInService.setPassword,
    onSuccess: (_result, { email, password }: SetPasswordInput) =>
      signIn.mutate({ email, password }),
  });
  return { setPassword, signIn };
}
