import type { ReactNode } from 'react';

import { FieldRow } from '@/components/ui/field';
import { SectionHeader } from '@/components/ui/section-header';

import { DuplicateNotice } from './duplicate-notice';
import { FormTextField } from './form-text-field';

interface ContactFieldsProps {
  leadId: string;
  shouldFocusName: boolean;
}

export function ContactFields({ leadId, shouldFocusName }: ContactFieldsProps): ReactNode {
  return (
    <>
      <SectionHeader title="Contact" />
      <FieldRow>
        <FormTextField
          name="firstName"
          label="First name"
          nextName="lastName"
          autoCapitalize="words"
          autoFocus={shouldFocusName}
          // A company can replace the name, so leaving this field empty is not yet an error.
          shouldValidateOnBlur={false}
        />
        <FormTextField
          name="lastName"
          label="Last name"
          nextName="company"
          autoCapitalize="words"
        />
      </FieldRow>
      <FormTextField
        name="company"
        label="Company"
        nextName="phone"
        dependentName="firstName"
        autoCapitalize="words"
      />
      <FormTextField name="phone" label="Phone" nextName="email" keyboardType="phone-pad" />
      <DuplicateNotice name="phone" leadId={leadId} />
      <FormTextField
        name="email"
        label="Email"
        nextName="estimatedValue"
        keyboardType="email-address"
        autoCapitalize="none"
      />
      <DuplicateNotice name="email" leadId={leadId} />
    </>
  );
}
