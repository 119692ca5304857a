import type { ReactNode } from 'react';

import { RowCard } from './card';
import { CheckRow } from './list-row';
import type { Option } from './option';
import { useOpenOverlay, useOverlay } from './overlay';
import { Sheet } from './sheet';

interface Choice<Value> {
  title: string;
  subtitle?: string;
  options: readonly Option<Value>[];
  value: Value;
  onChoose: (value: Value) => unknown;
}

function ChoiceSheet<Value>({
  title,
  subtitle,
  options,
  value,
  onChoose,
}: Choice<Value>): ReactNode {
  const { close } = useOverlay();
  return (
    <Sheet title={title} subtitle={subtitle}>
      <RowCard>
        {options.map((option, index) => (
          <CheckRow
            key={index}
            role="radio"
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            isChecked={option.value === value}
            onPress={() => {
              close();
              onChoose(option.value);
            }}
          />
        ))}
      </RowCard>
    </Sheet>
  );
}

/** Returns the function that opens a sheet in which one press chooses one option. */
export function useChoiceSheet(): <Value>(choice: Choice<Value>) => void {
  const openOverlay = useOpenOverlay();
  return (choice) => void openOverlay(<ChoiceSheet {...choice} />);
}
