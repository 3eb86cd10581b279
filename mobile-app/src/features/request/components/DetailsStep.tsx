import type { ReactNode } from 'react';
import { Screen } from '@/components/layout/Screen';
import type { RequestSection } from '@/features/incidents/components/RequestSummary';
import { ContactSection } from './details/ContactSection';
import { SceneSection } from './details/SceneSection';
import { StakeholderSection } from './details/StakeholderSection';
import { SubmitDetailsButton } from './details/SubmitDetailsButton';
import { TransferSection } from './details/TransferSection';
import { TurndownSection } from './details/TurndownSection';

export type DetailsSection = Exclude<RequestSection, 'location'> | 'turndown';

interface DetailsStepProps {
  header: ReactNode;
  /** Set by an Edit link on Review, to show that section alone. */
  onlySection: DetailsSection | undefined;
  onNext: () => void;
}

export function DetailsStep({ header, onlySection, onNext }: DetailsStepProps) {
  const isShown = (section: DetailsSection) => onlySection === undefined || onlySection === section;
  return (
    <Screen header={header} footer={<SubmitDetailsButton label="Review" onSubmit={onNext} />}>
      {isShown('stakeholder') && (
        <StakeholderSection isInitiallyExpanded={onlySection === 'stakeholder'} />
      )}
      {isShown('scene') && <SceneSection />}
      {isShown('transfer') && <TransferSection />}
      {isShown('contact') && <ContactSection />}
      {isShown('turndown') && <TurndownSection />}
    </Screen>
  );
}
