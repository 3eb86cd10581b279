import { extractDigits } from '@liftline/domain';
import { useWatch } from 'react-hook-form';
import { FormPhoneField, FormTextField } from '@/components/composite/FormFields';
import { TitledCard } from '@/components/composite/TitledCard';
import { useRequestFormContext } from '../../hooks/useRequestForm';
import { RecentValueChips } from './RecentValueChips';

export function ContactSection() {
  const { control } = useRequestFormContext();
  const phone = useWatch({ control, name: 'contact.phone' });
  const mayHaveExtension = extractDigits(phone).length > 11 && !/^\+[2-9]/.test(phone);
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
        hint={
          mayHaveExtension
            ? 'All of these digits are dialed. Put an extension in the contact name.'
            : undefined
        }
        isRequired
        shortcuts={<RecentValueChips field="contactPhone" />}
      />
    </TitledCard>
  );
}
