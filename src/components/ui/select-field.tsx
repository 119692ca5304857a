import type { ReactNode } from 'react';

import { useTheme } from '@/theme/theme';

import { useChoiceSheet } from './choice-sheet';
import { Field, useFieldBoxStyle, type FieldProps } from './field';
import { Icon } from './icon';
import type { Option } from './option';
import { Text } from './text';
import { Touchable, type PressHandler } from './touchable';

interface SelectButtonProps extends FieldProps {
  /** Undefined shows "None". */
  valueText?: string;
  onPress: PressHandler;
}

/** A field that shows a value and opens a picker. */
export function SelectButton({ valueText, onPress, ...fieldProps }: SelectButtonProps): ReactNode {
  const { tw } = useTheme();
  const boxStyle = useFieldBoxStyle();
  const text = valueText ?? 'None';
  return (
    <Field {...fieldProps}>
      <Touchable label={`${fieldProps.label}: ${text}`} onPress={onPress} style={boxStyle}>
        <Text
          color={valueText ? 'text' : 'textSecondary'}
          numberOfLines={2}
          style={tw`flex-1 py-1`}
        >
          {text}
        </Text>
        <Icon name="chevron-down" size={16} />
      </Touchable>
    </Field>
  );
}

interface SelectFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A field whose value is one of `options`, chosen in a sheet. */
export function SelectField<Value>(props: SelectFieldProps<Value>): ReactNode {
  const { options, value, onChange, ...fieldProps } = props;
  const openChoiceSheet = useChoiceSheet();
  return (
    <SelectButton
      {...fieldProps}
      valueText={options.find((option) => option.value === value)?.label}
      onPress={() => openChoiceSheet({ title: props.label, options, value, onChoose: onChange })}
    />
  );
}
