import { useEffect, useState } from 'react';
import { useForm, useFormState, type UseFormReturn } from 'react-hook-form';

import { getLeadAgenda } from '@/domain/agenda';
import { findLead } from '@/domain/database';
import type { Lead } from '@/domain/lead';
import {
  createLeadFormSchema,
  getLeadFormValues,
  type LeadChanges,
  type LeadFormValues,
} from '@/domain/lead-form';
import { saveLead } from '@/domain/operations/lead-operations';
import { createFormResolver } from '@/hooks/form-resolver';
import { useAppState, useDatabase } from '@/hooks/use-app-state';
import { useCommit } from '@/hooks/use-commit';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useServices } from '@/hooks/use-services';
import { useAppNavigation } from '@/navigation/use-app-navigation';

import { useCancelRemindersQuestion } from './use-cancel-reminders-question';

interface LeadFormController {
  form: UseFormReturn<LeadFormValues, unknown, LeadChanges>;
  leadId: string;
  isSaving: boolean;
  submit: () => Promise<void>;
}

/** The returned function resolves to false if the user abandons the save or the write fails. */
function useSaveLead(leadId: string): (fields: LeadChanges) => Promise<boolean> {
  const database = useDatabase();
  const { system } = useServices();
  const commit = useCommit();
  const askToCancelReminders = useCancelRemindersQuestion();

  async function askAboutOpenItems(fields: LeadChanges): Promise<boolean | undefined> {
    if (!fields.status) return false;
    // The same save can set or clear the follow-up, so the count is that of the saved lead.
    const context = { now: Date.now(), createId: () => system.createId() };
    const savedDatabase = saveLead({ leadId, fields })(database, context);
    return askToCancelReminders({
      fromStatus: findLead(database, leadId)?.status,
      toStatus: fields.status,
      openItemCount: getLeadAgenda(savedDatabase, leadId).length,
    });
  }

  return async (fields) => {
    const shouldCancelReminders = await askAboutOpenItems(fields);
    if (shouldCancelReminders === undefined) return false;
    return (await commit(saveLead({ leadId, fields, shouldCancelReminders }))) !== undefined;
  };
}

/** Edits `lead`, or creates a lead if it is undefined. Leaves the screen after a save. */
export function useLeadForm(lead: Lead | undefined): LeadFormController {
  const navigation = useAppNavigation();
  const { system } = useServices();
  const database = useDatabase();
  const decimalSeparator = useAppState((state) => state.locale.decimalSeparator);
  // One id for the life of the form makes a repeated save idempotent.
  const [leadId] = useState(() => lead?.id ?? system.createId());
  const [initialValues] = useState(() => getLeadFormValues(lead, database, decimalSeparator));
  const [isSaved, setIsSaved] = useState(false);
  const save = useSaveLead(leadId);
  const isNewLead = lead === undefined;

  const form = useForm({
    defaultValues: initialValues,
    mode: 'onTouched',
    resolver: createFormResolver(createLeadFormSchema(initialValues, decimalSeparator)),
  });
  const { isDirty, isSubmitting } = useFormState({ control: form.control });

  useDiscardGuard(isDirty && !isSaved);
  // An effect, so that the discard confirmation is off before the screen is removed.
  useEffect(() => {
    if (!isSaved) return;
    if (isNewLead) navigation.replace('LeadDetail', { leadId });
    else navigation.goBack();
  }, [isSaved, isNewLead, leadId, navigation]);

  return {
    form,
    leadId,
    isSaving: isSubmitting || isSaved,
    submit: form.handleSubmit(async (changes) => setIsSaved(await save(changes))),
  };
}
