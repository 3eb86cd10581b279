import { FormPhoneField, FormTextField } from '@/components/composite/FormFields';
import { TitledCard } from '@/components/composite/TitledCard';
import { useRequestFormContext } from '../../hooks/useRequestForm';
import { RecentValueChips } from './RecentValueChips';

export function ContactSection() {
  const { control } = useRequestFormContext();
  return (
    <TitledCard icon="call" title="Contact">
      <FormTextField
        control={control}
        name="contact.name"
        label="On-scene contact name"
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        returnKeyType="next"
        shortcuts={<RecentValueChips field="contactName" />}
      />
      <FormPhoneField
        control={control}
        name="contact.phone"
        label="Callback phone"
        isRequired
        shortcuts={<RecentValueChips field="contactPhone" />}
      />
    </TitledCard>
  );
}
