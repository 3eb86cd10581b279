import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { createContext, use, type RefCallback } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useColors, useIsDarkTheme } from '@/theme';
import { MaxFontScaleContext } from './AppText';

export interface BaseInputProps extends TextInputProps {
  ref?: RefCallback<TextInput | undefined>;
}

export const IsInsideSheetContext = createContext(false);

/** A themed text input. `returnKeyType="next"` moves the focus to the following input. */
export function BaseInput({ returnKeyType = 'done', ...inputProps }: BaseInputProps) {
  const colors = useColors();
  const isDarkTheme = useIsDarkTheme();
  // A sheet rises with the keyboard only for its own input component.
  const Input = use(IsInsideSheetContext) ? BottomSheetTextInput : TextInput;
  const movesFocus = returnKeyType === 'next';

  return (
    <Input
      placeholderTextColor={colors.placeholderText}
      keyboardAppearance={isDarkTheme ? 'dark' : 'light'}
      maxFontSizeMultiplier={use(MaxFontScaleContext)}
      returnKeyType={returnKeyType}
      submitBehavior={movesFocus ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={movesFocus ? () => KeyboardController.setFocusTo('next') : undefined}
      {...inputProps}
    />
  );
}
