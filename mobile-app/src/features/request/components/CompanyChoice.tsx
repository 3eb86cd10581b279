import { MODE_LABELS, type TransportCompany } from '@liftline/domain';
import { useState } from 'react';
import { ListRow } from '@/components/composite/ListRow';
import { OptionCard } from '@/components/composite/OptionCard';
import { Notice } from '@/components/feedback/Notice';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { Column } from '@/components/layout/Flex';
import { Sheet } from '@/components/layout/Sheet';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import type { RequestValues } from '@/store/draftStore';
import { formatCount, joinParts } from '@/utils/formatText';
import { useRequestFormContext } from '../hooks/useRequestForm';
import { hasTurnedDown, useTransportCompanies } from '../hooks/useTransportCompanies';

function describeCompany(company: TransportCompany, values: RequestValues): string {
  const { mode } = values;
  const count = company.availableAircraftCount[mode];
  const vehicles =
    mode === 'ground'
      ? formatCount(count, 'vehicle')
      : `${count} ${MODE_LABELS[mode].toLowerCase()} aircraft`;
  return joinParts(hasTurnedDown(company, values) && 'Turned this down', `${vehicles} available`);
}

export function CompanyChoice({ values }: { values: RequestValues }) {
  const { setValue } = useRequestFormContext();
  const { companiesQuery, companies, selectedCompany } = useTransportCompanies(values);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectCompany(company: TransportCompany) {
    setValue('transportOrgId', company.id);
    setIsSheetOpen(false);
  }

  if (!companiesQuery.data) {
    return <QueryFallback query={companiesQuery} />;
  }
  if (companies.length === 0) {
    return (
      <Notice
        tone="danger"
        title="No transport company"
        message="Your organization isn’t linked to one yet. Request by phone, and tell your administrator."
      />
    );
  }
  return (
    <Card isList>
      <ListRow
        leading={<IconTile icon="headset" />}
        title={selectedCompany?.name ?? 'Choose a company'}
        subtitle={
          selectedCompany
            ? describeCompany(selectedCompany, values)
            : 'The one you chose is no longer linked.'
        }
        onPress={companies.length > 1 || !selectedCompany ? () => setIsSheetOpen(true) : undefined}
      />
      {isSheetOpen && (
        <Sheet title="Send to" onClose={() => setIsSheetOpen(false)}>
          <Column role="radiogroup" aria-label="Transport company">
            {companies.map((company) => (
              <OptionCard
                key={company.id}
                icon="headset"
                title={company.name}
                subtitle={describeCompany(company, values)}
                isSelected={company === selectedCompany}
                onSelect={() => selectCompany(company)}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </Card>
  );
}
