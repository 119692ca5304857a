import escapeRegExp from 'lodash/escapeRegExp';

import type { ImportedLead } from '@/domain/imported-lead';
import type { Lead } from '@/domain/lead';
import { memoizeByReference } from '@/domain/memoize';
import { getStageListener } from '@/domain/progress';
import { mapInTimeSlices, type ProgressListener } from '@/domain/time-slicing';
import { CSV_COLUMNS, NOTE_SEPARATOR } from '@/formats/csv-export';

import { getAliasKey } from './aliases';
import {
  decideColumnFormat,
  getDefaultFormat,
  type ColumnFormat,
  type ImportLocale,
  type UnsettledCell,
} from './column-format';
import { DuplicateIndex, type DuplicateMatch } from './duplicate-index';
import type { ColumnMapping } from './import-field';
import { readRow, type Column, type RowResult } from './row-reader';
import type { ImportTable } from './table';

/** The user's choices for the unsettled columns, by column index. */
export type FormatChoices = Readonly<Partial<Record<number, ColumnFormat>>>;

export interface PreviewRequest {
  table: ImportTable;
  mapping: ColumnMapping;
  formatChoices: FormatChoices;
  existingLeads: readonly Lead[];
  locale: ImportLocale;
}

export interface PreviewRow extends RowResult {
  rowNumber: number;
  duplicate?: DuplicateMatch;
}

export interface UnsettledColumn extends Column {
  columnIndex: number;
  example: UnsettledCell;
}

export interface ImportPreview {
  rows: PreviewRow[];
  unsettledColumns: UnsettledColumn[];
}

/** Notes have no outer spaces, so a separator beside a space is part of a note. */
const EXPORTED_NOTE_BOUNDARY = new RegExp(`(?<=\\S)${escapeRegExp(NOTE_SEPARATOR)}(?=\\S)`);

function isOwnExport(table: ImportTable): boolean {
  const headerKeys = table.headers.map(getAliasKey);
  return CSV_COLUMNS.every((name) => headerKeys.includes(getAliasKey(name)));
}

async function describeColumns(
  request: PreviewRequest,
  onProgress: ProgressListener,
): Promise<{ columns: Column[]; unsettledColumns: UnsettledColumn[] }> {
  const { table, mapping, formatChoices, locale } = request;
  const defaultFormat = getDefaultFormat(locale);
  const noteSeparator = isOwnExport(table) ? EXPORTED_NOTE_BOUNDARY : undefined;
  const columns: Column[] = [];
  const unsettledColumns: UnsettledColumn[] = [];
  for (const [columnIndex, header] of table.headers.entries()) {
    const field = mapping[columnIndex] ?? 'unmapped';
    const decision = await decideColumnFormat(table.rows, columnIndex, field);
    const format = decision.isSettled ? decision.format : formatChoices[columnIndex];
    const column = { header, field, noteSeparator, format: { ...defaultFormat, ...format } };
    columns.push(column);
    onProgress(columns.length / table.headers.length);
    if (!decision.isSettled) {
      unsettledColumns.push({ ...column, columnIndex, example: decision.example });
    }
  }
  return { columns, unsettledColumns };
}

/** Reads every row and marks the duplicates. Changes nothing. */
export async function buildPreview(
  request: PreviewRequest,
  onProgress?: ProgressListener,
): Promise<ImportPreview> {
  const { columns, unsettledColumns } = await describeColumns(
    request,
    getStageListener(onProgress, 0, 0.15),
  );
  const index = new DuplicateIndex(request.locale.regionCode);
  await mapInTimeSlices(
    request.existingLeads,
    (lead) => index.addLead(lead),
    getStageListener(onProgress, 0.15, 0.25),
  );
  const rows = await mapInTimeSlices(
    request.table.rows,
    (row): PreviewRow => {
      const { lead, problems } = readRow(row, columns);
      const duplicate = lead && index.findMatch(lead);
      if (lead && !duplicate) index.addLead(lead, row.rowNumber);
      return { rowNumber: row.rowNumber, lead, problems, duplicate };
    },
    getStageListener(onProgress, 0.25, 1),
  );
  return { rows, unsettledColumns };
}

export function listLeadsToImport(
  preview: ImportPreview,
  includesDuplicates: boolean,
): ImportedLead[] {
  return preview.rows.flatMap(({ lead, duplicate }) =>
    lead && (includesDuplicates || !duplicate) ? [lead] : [],
  );
}

export type RowGroupName = 'new' | 'duplicates' | 'problems';

/** A new or duplicate row that has a problem is also in `problems`. */
export const groupPreviewRows = memoizeByReference(
  ({ rows }: ImportPreview): Record<RowGroupName, PreviewRow[]> => ({
    new: rows.filter((row) => row.lead && !row.duplicate),
    duplicates: rows.filter((row) => row.duplicate),
    problems: rows.filter((row) => row.problems.length > 0),
  }),
);

export function countLeadsToImport(preview: ImportPreview, includesDuplicates: boolean): number {
  const groups = groupPreviewRows(preview);
  return groups.new.length + (includesDuplicates ? groups.duplicates.length : 0);
}
