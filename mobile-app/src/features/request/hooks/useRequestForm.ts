import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormContext } from 'react-hook-form';
import type { RequestValues } from '@/store/draftStore';
import { detailsSchema } from '../detailsSchema';

export function useRequestForm(defaultValues: RequestValues) {
  return useForm<RequestValues>({
    resolver: zodResolver(detailsSchema, undefined, { raw: true }),
    defaultValues,
    mode: 'onTouched',
  });
}

export function useRequestFormContext() {
  return useFormContext<RequestValues>();
}
