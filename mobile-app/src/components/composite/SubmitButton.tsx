import { ErrorNotice } from '@/components/feedback/ErrorNotice';
import { Button } from '@/components/ui/Button';

interface SubmitButtonProps {
  label: string;
  isLoading: boolean;
  error: Error | null;
  onPress: () => void;
}

/** A form's main button, with the failure of its last call above it. */
export function SubmitButton({ error, ...buttonProps }: SubmitButtonProps) {
  return (
    <>
      <ErrorNotice error={error} onRetry={buttonProps.onPress} />
      <Button {...buttonProps} />
    </>
  );
}
