import { useController } from 'react-hook-form';
import { ScrollRow } from '@/components/layout/Flex';
import { Chip } from '@/components/ui/Chip';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { useRequestFormContext } from '../../hooks/useRequestForm';
import { hasKeyword, toggleKeyword } from '../../keywords';

interface KeywordFieldProps extends TextFieldProps {
  name: 'scene.complaint' | 'scene.hazards';
  keywords: string[];
}

/** A text field with chips that add or remove a keyword. */
export function KeywordField({ name, keywords, ...fieldProps }: KeywordFieldProps) {
  const { control } = useRequestFormContext();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });

  const chips = (
    <ScrollRow>
      {keywords.map((keyword) => (
        <Chip
          key={keyword}
          role="checkbox"
          label={keyword}
          isSelected={hasKeyword(value, keyword)}
          onPress={() => onChange(toggleKeyword(value, keyword))}
        />
      ))}
    </ScrollRow>
  );
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      shortcuts={chips}
      multiline
      {...fieldProps}
    />
  );
}
