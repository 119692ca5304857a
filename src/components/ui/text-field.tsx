import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useState, type ComponentRef, type ComponentType, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useTheme } from '@/theme/theme';
import { INPUT_TEXT_STYLE } from '@/theme/typography';

import { Field, useFieldBoxStyle, type FieldProps } from './field';

export type TextFieldHandle = ComponentRef<typeof TextInput>;

type InputComponent = ComponentType<TextInputProps>;

interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextFieldHandle>;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Uses the card border, for a field that is not part of a form. */
  isSubtle?: boolean;
}

export function TextField(props: TextFieldProps): ReactNode {
  const { label, isLabelHidden, error, warning, leading, trailing, isSubtle, ...inputProps } =
    props;
  const { tw, colors, scheme } = useTheme();
  const boxStyle = useFieldBoxStyle();
  const [isFocused, setIsFocused] = useState(false);
  // A sheet moves above the keyboard only for its own input component.
  const Input = useBottomSheetInternal(true) ? (BottomSheetTextInput as InputComponent) : TextInput;
  const borderStyle = tw.style(
    isSubtle && 'border-border',
    isFocused && 'border-primary',
    Boolean(error) && 'border-error',
  );

  return (
    <Field label={label} isLabelHidden={isLabelHidden} error={error} warning={warning}>
      <View style={[boxStyle, borderStyle]}>
        {leading}
        <Input
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[INPUT_TEXT_STYLE, tw`max-h-44 min-h-11.5 min-w-0 flex-1 px-0 py-3 text-text`]}
        />
        {trailing && <View style={tw`-mr-3`}>{trailing}</View>}
      </View>
    </Field>
  );
}
