import { MAX_NAME_LENGTH } from '@liftline/domain';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps) {
  return (
    <TextField
      isLabelHidden
      isRaised
      icon="search-outline"
      placeholder={props.label}
      returnKeyType="search"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      maxLength={MAX_NAME_LENGTH}
      trailing={
        props.value !== '' && (
          <IconButton
            variant="muted"
            icon="close-circle"
            iconSize={20}
            label="Clear search"
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
