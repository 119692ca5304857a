import { Fragment, type ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { Field, FieldRow } from '@/components/ui/field';
import { createOptions } from '@/components/ui/option';
import { SectionHeader } from '@/components/ui/section-header';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SelectField } from '@/components/ui/select-field';
import { Text } from '@/components/ui/text';
import { LEAD_STATUSES, PRIORITIES, PRIORITY_NAMES, STATUS_NAMES } from '@/domain/lead';
import type { LeadFormValues } from '@/domain/lead-form';
import { cleanText, normalizeDigits } from '@/domain/text';
import { useMoneyFormatter } from '@/hooks/use-formatters';
import { useIsWindowNarrow } from '@/hooks/use-is-window-narrow';

import { FormTextField } from './form-text-field';
import { LabelField } from './label-field';

const PRIORITY_OPTIONS = createOptions(PRIORITIES, PRIORITY_NAMES);
const STATUS_OPTIONS = createOptions(LEAD_STATUSES, STATUS_NAMES);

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
          example="Referral"
        />
        <LabelField
          value={category.value}
          onChange={category.onChange}
          label="Category"
          collectionName="categories"
          example="Buyers"
        />
      </Row>
    </>
  );
}
