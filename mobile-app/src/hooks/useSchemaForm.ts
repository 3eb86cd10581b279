import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { z } from 'zod';
import { getErrorDetails } from '@/api/ApiError';
import { playErrorHaptic } from '@/utils/haptics';

interface SchemaFormOptions<Input, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<NoInfer<Input>>;
  /** The result of `useMutation`. */
  mutation: {
    mutate: (values: NoInfer<Output>, options: { onError: (error: Error) => void }) => void;
    error: Error | null;
    isPending: boolean;
  };
  /** Asked after validation. The form is submitted only if it resolves to true. */
  confirmSubmission?: () => Promise<boolean>;
}

/** A form that validates with `schema`, submits to `mutation`, and shows the server's field errors. */
export function useSchemaForm<Input extends FieldValues, Output extends FieldValues>({
  schema,
  defaultValues,
  mutation,
  confirmSubmission,
}: SchemaFormOptions<Input, Output>) {
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });

  function listFieldErrors(error: unknown) {
    return Object.entries(getErrorDetails(error).fields ?? {}).filter(
      ([field]) => field in defaultValues,
    );
  }

  function handleMutationError(error: Error) {
    playErrorHaptic();
    // A small phone has no room for both the keyboard and the failure's notice.
    Keyboard.dismiss();
    for (const [field, message] of listFieldErrors(error)) {
      form.setError(field as Path<Input>, { message });
    }
  }

  async function sendValues(values: Output) {
    if (!confirmSubmission || (await confirmSubmission())) {
      mutation.mutate(values, { onError: handleMutationError });
    }
  }

  function submitForm() {
    if (!mutation.isPending) {
      void form.handleSubmit(sendValues, playErrorHaptic)();
    }
  }

  return {
    form,
    control: form.control,
    submitForm,
    /** A failure of the call that belongs to no field. */
    formError: listFieldErrors(mutation.error).length === 0 ? mutation.error : null,
  };
}
