import { MODE_LABELS, TRANSPORT_MODES } from '@liftline/domain';
import type { ReactNode } from 'react';
import { OptionCard } from '@/components/composite/OptionCard';
import { Notice } from '@/components/feedback/Notice';
import { Column, Row } from '@/components/layout/Flex';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useCallPhone } from '@/hooks/useCallPhone';
import { useIsOnline } from '@/hooks/useConnection';
import { usePermission } from '@/hooks/usePermission';
import type { RequestValues } from '@/store/draftStore';
import { useRequestFormContext } from '../hooks/useRequestForm';
import { useTransportCompanies } from '../hooks/useTransportCompanies';
import { replacePlaceNotes } from '../requestValues';
import { CompanyChoice } from './CompanyChoice';

interface TypeStepProps {
  header: ReactNode;
  values: RequestValues;
  onNext: () => void;
}

export function TypeStep({ header, values, onNext }: TypeStepProps) {
  const { setValue } = useRequestFormContext();
  const canCreateTransfer = usePermission('createTransfer');

  const { companiesQuery, selectedCompany } = useTransportCompanies(values);
  const isOnline = useIsOnline();
  const callPhone = useCallPhone();

  /** The notes of a scene's landing zone would be wrong for a hospital. */
  function selectTransfer() {
    setValue('scene.lzNotes', replacePlaceNotes(values.scene.lzNotes, values.pin?.place?.notes));
    setValue('pin', null);
    setValue('type', 'interfacility');
  }

  return (
    <Screen
      header={header}
      footer={
        <Button label="Next" isDisabled={companiesQuery.data?.length === 0} onPress={onNext} />
      }
    >
      {!isOnline && selectedCompany && (
        <Notice
          tone="primary"
          icon="call"
          message="You can prepare a request, but not send it."
          action={{ label: 'Call', onPress: () => callPhone(selectedCompany.dispatchPhone) }}
        />
      )}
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
            onSelect={selectTransfer}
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
