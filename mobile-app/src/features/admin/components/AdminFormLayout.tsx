import type { ReactNode } from 'react';
import { SubmitButton } from '@/components/composite/SubmitButton';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useAppNavigation } from '@/navigation/routes';

interface AdminFormLayoutProps {
  title: string;
  subtitle?: string;
  isSaving: boolean;
  saveError: Error | null;
  onSave: () => void;
  children: ReactNode;
}

/** The frame of an administrator's form: a header with Back, and Save in the bottom bar. */
export function AdminFormLayout({
  title,
  subtitle,
  isSaving,
  saveError,
  onSave,
  children,
}: AdminFormLayoutProps) {
  const navigation = useAppNavigation();
  return (
    <Screen
      header={<ScreenHeader title={title} subtitle={subtitle} onBack={() => navigation.goBack()} />}
      footer={<SubmitButton label="Save" isLoading={isSaving} error={saveError} onPress={onSave} />}
    >
      {children}
    </Screen>
  );
}
