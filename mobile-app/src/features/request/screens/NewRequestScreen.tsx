import { useEffect, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ClockText } from '@/components/ui/ClockText';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedProgress } from '@/components/ui/SegmentedProgress';
import { useBackButton } from '@/hooks/useBackButton';
import { useAppNavigation } from '@/navigation/routes';
import { useUserScope } from '@/providers/userScope';
import { saveDraftProgress, type Draft, type RequestStep } from '@/store/draftStore';
import { joinParts } from '@/utils/formatText';
import { formatElapsedTime, getElapsedSeconds } from '@/utils/formatTime';
import { DetailsStep, type DetailsSection } from '../components/DetailsStep';
import { LocationStep } from '../components/LocationStep';
import { ReviewStep } from '../components/ReviewStep';
import { TypeStep } from '../components/TypeStep';
import { useDraft } from '../hooks/useDraftActions';
import { useRequestForm } from '../hooks/useRequestForm';

const STEPS: Record<RequestStep, { title: string; previousStep?: RequestStep }> = {
  1: { title: 'Type' },
  2: { title: 'Location', previousStep: 1 },
  3: { title: 'Details', previousStep: 2 },
  4: { title: 'Review & Send', previousStep: 3 },
};

function RequestSteps({ draft }: { draft: Draft }) {
  const { clientId, step, isLocked } = draft;
  const { draftStore } = useUserScope();
  const navigation = useAppNavigation();
  const form = useRequestForm(draft.payload);
  const [onlySection, setOnlySection] = useState<DetailsSection>();
  // A resumed draft shows its age, because its pin may be from an earlier scene.
  const [isResumed] = useState(() => getElapsedSeconds(draft.createdAt, Date.now()) >= 60);

  useEffect(
    // The form mutates its values object, so the draft gets a copy.
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          saveDraftProgress(draftStore, clientId, { payload: structuredClone(values) }),
      }),
    [form, draftStore, clientId],
  );

  function openStep(nextStep: RequestStep, section?: DetailsSection) {
    Keyboard.dismiss();
    setOnlySection(section);
    saveDraftProgress(draftStore, clientId, { step: nextStep });
  }

  function goBack() {
    const { previousStep } = STEPS[step];
    if (previousStep && !isLocked) {
      openStep(previousStep);
    } else {
      navigation.goBack();
    }
  }

  useBackButton(goBack);

  const formatSubtitle = (now: number) =>
    joinParts(
      isResumed ? `Draft from ${formatElapsedTime(draft.createdAt, now)} ago` : 'New request',
      `Step ${step} of 4`,
    );
  const header = (
    <ScreenHeader
      title={STEPS[step].title}
      subtitle={<ClockText variant="secondary" color="onSolid" formatText={formatSubtitle} />}
      trailing={
        <IconButton
          variant="header"
          icon="close"
          label="Close and keep draft"
          onPress={() => navigation.goBack()}
        />
      }
      onBack={goBack}
    >
      <SegmentedProgress
        label="Request progress"
        segmentCount={4}
        completedCount={step}
        isOnHeader
      />
    </ScreenHeader>
  );

  return (
    <FormProvider {...form}>
      {step === 1 && <TypeStep header={header} values={draft.payload} onNext={() => openStep(2)} />}
      {step === 2 && <LocationStep header={header} nextLabel="Next" onNext={() => openStep(3)} />}
      {step === 3 && (
        <DetailsStep header={header} onlySection={onlySection} onNext={() => openStep(4)} />
      )}
      {step === 4 && (
        <ReviewStep header={header} draft={draft} onEdit={isLocked ? undefined : openStep} />
      )}
    </FormProvider>
  );
}

export function NewRequestScreen() {
  const draft = useDraft();
  return draft && <RequestSteps key={draft.clientId} draft={draft} />;
}
