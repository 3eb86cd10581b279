import { FormTextField } from '@/components/composite/FormFields';
import { TitledCard } from '@/components/composite/TitledCard';
import { useRequestFormContext } from '../../hooks/useRequestForm';

export function TransferSection() {
  const { control, getValues } = useRequestFormContext();
  if (getValues('type') !== 'interfacility') {
    return null;
  }
  return (
    <TitledCard icon="swap-horizontal" title="Transfer">
      <FormTextField
        control={control}
        name="transfer.acceptingPhysician"
        label="Accepting physician"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
      />
      <FormTextField
        control={control}
        name="transfer.transferNotes"
        label="Transfer notes"
        placeholder="Unit, bed, equipment, drips"
        multiline
        returnKeyType="next"
      />
    </TitledCard>
  );
}
