import { Fragment, type ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { PRIORITY_OPTIONS, STATUS_OPTIONS } from '@/components/lead/lead-options';
import { Field, FieldRow } from '@/components/ui/field';
import { SectionHeader } from '@/components/ui/section-header';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SelectField } from '@/components/ui/select-field';
import { Text } from '@/components/ui/text';
import type { LeadFormValues } from '@/domain/lead-form';
import { cleanText, normalizeDigits } from '@/domain/text';
import { useMoneyFormatter } from '@/hooks/use-formatters';
import { useIsWindowNarrow } from '@/theme/layout';

import { FormTextField } from './form-text-field';
import { LabelField } from './label-field';

/** Removes the number from a formatted amount, because Hermes lacks `formatToParts`. */
function useCurrencySymbol(): string {
  const formatMoney = useMoneyFormatter();
  return cleanText(normalizeDigits(formatMoney(0)).replace(/\d/, ''));
}

export function DealFields(): ReactNode {
  const { field: priority } = useController<LeadFormValues, 'priority'>({ name: 'priority' });
  const { field: status } = useController<LeadFormValues, 'status'>({ name: 'status' });
  const { field: source } = useController<LeadFormValues, 'sourceName'>({ name: 'sourceName' });
  const { field: category } = useController<LeadFormValues, 'categoryName'>({
    name: 'categoryName',
  });
  const currencySymbol = useCurrencySymbol();
  // Half of a narrow window cannot show the largest value.
  const Row = useIsWindowNarrow() ? Fragment : FieldRow;
  return (
    <>
      <SectionHeader title="Deal" />
      <Field label="Priority">
        <SegmentedControl
          label="Priority"
          options={PRIORITY_OPTIONS}
          value={priority.value}
          onChange={priority.onChange}
        />
      </Field>
      <Row>
        <FormTextField
          name="estimatedValue"
          label="Estimated value"
          keyboardType="decimal-pad"
          leading={<Text color="textSecondary">{currencySymbol}</Text>}
        />
        <SelectField
          label="Status"
          options={STATUS_OPTIONS}
          value={status.value}
          onChange={status.onChange}
        />
      </Row>
      <Row>
        <LabelField
          value={source.value}
          onChange={source.onChange}
          label="Source"
          collectionName="sources"
        />
        <LabelField
          value={category.value}
          onChange={category.onChange}
          label="Category"
          collectionName="categories"
        />
      </Row>
    </>
  );
}
