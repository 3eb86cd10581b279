import { MODE_LABELS, TRANSPORT_MODES } from '@liftline/domain';
import type { ReactNode } from 'react';
import { OptionCard } from '@/components/composite/OptionCard';
import { Column, Row } from '@/components/layout/Flex';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { usePermission } from '@/hooks/usePermission';
import type { RequestValues } from '@/store/draftStore';
import { useRequestFormContext } from '../hooks/useRequestForm';
import { CompanyChoice } from './CompanyChoice';

interface TypeStepProps {
  header: ReactNode;
  values: RequestValues;
  onNext: () => void;
}

export function TypeStep({ header, values, onNext }: TypeStepProps) {
  const { setValue } = useRequestFormContext();
  const canCreateTransfer = usePermission('createTransfer');

  return (
    <Screen header={header} footer={<Button label="Next" onPress={onNext} />}>
      <SectionLabel>Request type</SectionLabel>
      <Column role="radiogroup" aria-label="Request type">
        <OptionCard
          icon="location"
          title="Scene call"
          subtitle="Pick up at a scene or landing zone"
          isSelected={values.type === 'scene'}
          onSelect={() => setValue('type', 'scene')}
        />
        {canCreateTransfer && (
          <OptionCard
            icon="business"
            title="Interfacility transfer"
            subtitle="From one hospital to another"
            isSelected={values.type === 'interfacility'}
            onSelect={() => setValue('type', 'interfacility')}
          />
        )}
      </Column>

      <SectionLabel>Transport mode</SectionLabel>
      <Row wrap align="stretch" role="radiogroup" aria-label="Transport mode">
        {TRANSPORT_MODES.map((mode) => (
          <OptionCard
            key={mode}
            isTile
            icon={mode}
            title={MODE_LABELS[mode]}
            isSelected={values.mode === mode}
            onSelect={() => setValue('mode', mode)}
          />
        ))}
      </Row>

      <SectionLabel>Send to</SectionLabel>
      <CompanyChoice values={values} />
    </Screen>
  );
}
