import type { ReactNode } from 'react';

import { formatInteger } from '@/domain/count-format';
import { cleanText, foldText } from '@/domain/text';

import { RowCard } from './card';
import { CheckRow } from './list-row';
import type { Option } from './option';
import { Text } from './text';

/** The rows are not virtualized, and an import can create thousands of labels. */
const MAX_ROW_COUNT = 50;

interface OptionListProps<Value> {
  role: 'radio' | 'checkbox';
  options: readonly Option<Value>[];
  checkedValues: readonly Value[];
  /** Only options whose label contains this text are listed. */
  query: string;
  /** Shown in place of the rows if no option matches. */
  noMatchMessage?: string;
  onPress: (value: Value) => void;
}

export function OptionList<Value>(props: OptionListProps<Value>): ReactNode {
  const { role, options, checkedValues, query, noMatchMessage, onPress } = props;
  const foldedQuery = foldText(cleanText(query));
  const matches = options.filter((option) => foldText(option.label).includes(foldedQuery));
  if (matches.length === 0) {
    return noMatchMessage ? <Text color="textSecondary">{noMatchMessage}</Text> : null;
  }
  return (
    <>
      <RowCard>
        {matches.slice(0, MAX_ROW_COUNT).map(({ value, label }) => (
          <CheckRow
            key={String(value)}
            role={role}
            title={label}
            isChecked={checkedValues.includes(value)}
            onPress={() => onPress(value)}
          />
        ))}
      </RowCard>
      {matches.length > MAX_ROW_COUNT && (
        <Text variant="secondary" color="textSecondary">
          {`Type a name to find the other ${formatInteger(matches.length - MAX_ROW_COUNT)}.`}
        </Text>
      )}
    </>
  );
}
