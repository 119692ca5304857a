import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { ColumnsStep } from '@/components/import/columns-step';
import { ContactsStep } from '@/components/import/contacts-step';
import { PreviewStep } from '@/components/import/preview-step';
import { SourceStep } from '@/components/import/source-step';
import { SummaryStep } from '@/components/import/summary-step';
import { useImportDraft } from '@/hooks/import/use-import-draft';
import { useAppNavigation } from '@/navigation/use-app-navigation';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

export function ImportScreen(): ReactNode {
  const navigation = useAppNavigation();
  const [draft, actions] = useImportDraft();
  // Defined from the moment that the user chooses the phone's contacts as the source.
  const [contactIds, setContactIds] = useState<ReadonlySet<string>>();

  const hasPreviousStep = draft ? !draft.isImported : contactIds !== undefined;
  usePreventRemove(hasPreviousStep, ({ data: { action } }) => {
    if (!BACK_ACTION_TYPES.includes(action.type)) navigation.dispatch(action);
    else if (draft?.preview) actions.updateDraft({ preview: undefined });
    else if (draft) actions.discardDraft();
    else setContactIds(undefined);
  });

  function restartImport(): void {
    actions.discardDraft();
    setContactIds(undefined);
  }

  if (draft?.preview && draft.isImported) {
    return <SummaryStep draft={draft} preview={draft.preview} onUndone={restartImport} />;
  }
  if (draft?.preview) {
    return <PreviewStep draft={draft} preview={draft.preview} actions={actions} />;
  }
  if (draft) return <ColumnsStep draft={draft} actions={actions} />;
  if (contactIds) {
    return (
      <ContactsStep
        selectedIds={contactIds}
        onSelectionChange={setContactIds}
        onContinue={(table) => actions.startDraft('Phone contacts', [table])}
      />
    );
  }
  return (
    <SourceStep onFileRead={actions.startDraft} onChooseContacts={() => setContactIds(new Set())} />
  );
}
