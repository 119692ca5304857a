import { useState } from 'react';

import { useDialogs } from '@/components/ui/use-dialogs';
import { listRecords } from '@/domain/collection';
import { importLeads } from '@/domain/operations/import-operations';
import { getStageListener } from '@/domain/progress';
import { mapColumns } from '@/formats/import/column-mapping';
import { applyCommonLabels, type CommonLabels } from '@/formats/import/common-labels';
import type { ColumnMapping } from '@/formats/import/import-field';
import {
  buildPreview,
  listLeadsToImport,
  type FormatChoices,
  type ImportPreview,
} from '@/formats/import/preview';
import type { ImportTable, ImportTables } from '@/formats/import/table';
import { useStore } from '@/hooks/use-app-state';
import { useCommit } from '@/hooks/use-commit';
import { useServices } from '@/hooks/use-services';

import { useLastImport } from './use-last-import';

/** The list that the user chose, and every choice made for it since. */
export interface ImportDraft {
  listName: string;
  tables: ImportTables;
  table: ImportTable;
  mapping: ColumnMapping;
  formatChoices: FormatChoices;
  commonLabels: CommonLabels;
  includesDuplicates: boolean;
  /** Set from the preview step on. */
  preview?: ImportPreview;
  /** Set once the import is saved. */
  isImported?: boolean;
}

export interface ImportDraftActions {
  startDraft: (listName: string, tables: ImportTables, table?: ImportTable) => void;
  updateDraft: (changes: Partial<ImportDraft>) => void;
  discardDraft: () => void;
  showPreview: (formatChoices: FormatChoices) => Promise<void>;
  saveImport: () => Promise<void>;
}

export function useImportDraft(): [ImportDraft | undefined, ImportDraftActions] {
  const [draft, setDraft] = useState<ImportDraft>();
  const store = useStore();
  const commit = useCommit();
  const { haptics } = useServices();
  const { runWithProgress } = useDialogs();
  const { setLastImport } = useLastImport();

  function startDraft(listName: string, tables: ImportTables, chosenTable?: ImportTable): void {
    const table = chosenTable ?? tables[0];
    const choices = { formatChoices: {}, commonLabels: {}, includesDuplicates: false };
    setDraft({ listName, tables, table, mapping: mapColumns(table), ...choices });
  }

  function updateDraft(changes: Partial<ImportDraft>): void {
    setDraft((current) => current && { ...current, ...changes });
  }

  async function showPreview(formatChoices: FormatChoices): Promise<void> {
    if (!draft) return;
    const { database, locale } = store.state.getState();
    const request = { ...draft, formatChoices, locale, existingLeads: listRecords(database.leads) };
    const preview = await runWithProgress('Checking the list', (onProgress) =>
      buildPreview(request, onProgress),
    );
    updateDraft({ formatChoices, preview });
  }

  async function saveImport(): Promise<void> {
    if (!draft?.preview) return;
    const leads = listLeadsToImport(draft.preview, draft.includesDuplicates).map((lead) =>
      applyCommonLabels(lead, draft.commonLabels),
    );
    const result = await runWithProgress('Importing leads', (onProgress) =>
      commit(importLeads(leads, getStageListener(onProgress, 0, 0.5)), {
        onProgress: getStageListener(onProgress, 0.5, 1),
      }),
    );
    if (!result) return;
    haptics.playConfirmation();
    setLastImport({ listName: draft.listName, leadCount: leads.length, commit: result });
    updateDraft({ isImported: true });
  }

  const discardDraft = (): void => setDraft(undefined);
  return [draft, { startDraft, updateDraft, discardDraft, showPreview, saveImport }];
}
