import { get, useFormState } from 'react-hook-form';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import type { RequestValues } from '@/store/draftStore';
import { playErrorHaptic } from '@/utils/haptics';
import { REQUEST_FIELD_LABELS } from '@/utils/labels';
import { useRequestFormContext } from '../../hooks/useRequestForm';

interface SubmitDetailsButtonProps {
  label: string;
  isLoading?: boolean;
  onSubmit: (values: RequestValues) => void;
}

const FIELD_LABELS: Record<string, string | undefined> = {
  ...REQUEST_FIELD_LABELS,
  'scene.weight': 'Weight',
  'turndown.category': 'Turndown category',
  'turndown.reason': 'Turndown reason',
};

/** A press with invalid fields shows their errors and focuses the first. It stays disabled until they are fixed. */
export function SubmitDetailsButton({ label, isLoading, onSubmit }: SubmitDetailsButtonProps) {
  const { control, handleSubmit } = useRequestFormContext();
  const { errors } = useFormState({ control });
  const invalidLabels = Object.keys(FIELD_LABELS)
    .filter((path) => get(errors, path) !== undefined)
    .map((path) => FIELD_LABELS[path]);

  return (
    <>
      {invalidLabels.length > 0 && (
        <AppText variant="secondary" color="dangerText" align="center">
          Fix first: {invalidLabels.join(', ')}
        </AppText>
      )}
      <Button
        label={label}
        isLoading={isLoading}
        isDisabled={invalidLabels.length > 0}
        onPress={() => void handleSubmit(onSubmit, playErrorHaptic)()}
      />
    </>
  );
}
