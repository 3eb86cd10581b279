import { useWatch } from 'react-hook-form';
import { FormPickerField, FormTextField } from '@/components/composite/FormFields';
import { TitledCard } from '@/components/composite/TitledCard';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { CATEGORY_LABELS, listOptions } from '@/utils/labels';
import { useRequestFormContext } from '../../hooks/useRequestForm';

const QUESTION = 'Has another operator turned this down?';
const ANSWER_OPTIONS = listOptions({ no: 'No', yes: 'Yes' });

export function TurndownSection() {
  const { control, setValue, clearErrors } = useRequestFormContext();
  const isReported = useWatch({ control, name: 'turndown.isReported' });

  function answerQuestion(answer: 'no' | 'yes') {
    setValue('turndown.isReported', answer === 'yes');
    clearErrors('turndown');
  }

  return (
    <TitledCard icon="thunderstorm" title="Turndowns">
      <FieldFrame label={QUESTION}>
        <SegmentedControl
          label={QUESTION}
          options={ANSWER_OPTIONS}
          value={isReported ? 'yes' : 'no'}
          onChange={answerQuestion}
        />
      </FieldFrame>
      {isReported && (
        <>
          <FormPickerField
            control={control}
            name="turndown.category"
            label="Category"
            isRequired
            options={listOptions(CATEGORY_LABELS)}
          />
          <FormTextField
            control={control}
            name="turndown.reason"
            label="Reason"
            isRequired
            placeholder="Who declined, and why"
            multiline
          />
        </>
      )}
    </TitledCard>
  );
}
