import { getVehicleLabel, MODE_LABELS } from '@liftline/domain';
import type { ReactNode } from 'react';
import { ListRow } from '@/components/composite/ListRow';
import { TitledCard } from '@/components/composite/TitledCard';
import { Notice } from '@/components/feedback/Notice';
import { Screen } from '@/components/layout/Screen';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { TextButton } from '@/components/ui/TextButton';
import { RequestSummary } from '@/features/incidents/components/RequestSummary';
import { TurndownNotices } from '@/features/incidents/components/TurndownNotices';
import type { Draft, RequestStep } from '@/store/draftStore';
import { detailsSchema } from '../detailsSchema';
import { useTransportCompanies } from '../hooks/useTransportCompanies';
import { buildRequestDetails } from '../requestBody';
import { CompanyChoice } from './CompanyChoice';
import type { DetailsSection } from './DetailsStep';
import { SendBar } from './SendBar';

interface ReviewStepProps {
  header: ReactNode;
  draft: Draft;
  /** Undefined while the draft is locked. */
  onEdit: ((step: RequestStep, section?: DetailsSection) => void) | undefined;
}

export function ReviewStep({ header, draft, onEdit }: ReviewStepProps) {
  const { payload } = draft;
  const { type, mode, previousIncident } = payload;
  const { selectedCompany } = useTransportCompanies(payload);
  const details = buildRequestDetails(payload);
  const { turndown } = detailsSchema.parse(payload);
  const turndowns = [
    ...(previousIncident?.turndowns ?? []),
    ...(turndown ? [{ ...turndown, organizationName: null }] : []),
  ];

  return (
    <Screen header={header} footer={<SendBar draft={draft} pickup={details} />}>
      {previousIncident && onEdit && (
        <>
          <SectionLabel>Request again from</SectionLabel>
          <CompanyChoice values={payload} />
        </>
      )}
      {details.scene.patientCount > 1 && (
        <Notice
          tone="primary"
          message={`One request sends one ${getVehicleLabel(mode).toLowerCase()}. If you need more, send a request for each.`}
        />
      )}
      <Card isList>
        <ListRow
          leading={<IconTile icon={mode} />}
          title={`${type === 'scene' ? 'Scene call' : 'Transfer'} · ${MODE_LABELS[mode]}`}
          subtitle={selectedCompany && `To ${selectedCompany.name}`}
          trailing={
            onEdit && (
              <TextButton label="Edit" accessibleLabel="Edit Type" onPress={() => onEdit(1)} />
            )
          }
        />
      </Card>
      <RequestSummary
        isDraft
        details={details}
        onEdit={onEdit && ((section) => (section === 'location' ? onEdit(2) : onEdit(3, section)))}
      />
      <TitledCard
        icon="thunderstorm"
        title="Turndowns"
        onEdit={onEdit && (() => onEdit(3, 'turndown'))}
      >
        {turndowns.length > 0 ? (
          <TurndownNotices turndowns={turndowns} />
        ) : (
          <AppText>No other operator has turned this down.</AppText>
        )}
      </TitledCard>
    </Screen>
  );
}
