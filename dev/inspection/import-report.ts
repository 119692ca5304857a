import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';

import type { ImportedLead } from '@/domain/imported-lead';
import { CSV_COLUMNS } from '@/formats/csv-export';
import type { ImportLocale } from '@/formats/import/column-format';
import { mapColumns } from '@/formats/import/column-mapping';
import {
  buildPreview,
  listLeadsToImport,
  type PreviewRow,
  type UnsettledColumn,
} from '@/formats/import/preview';
import {
  describeDuplicate,
  describeUnsettledColumn,
  FORMAT_NAMES,
} from '@/formats/import/preview-messages';
import { readImportFile } from '@/formats/import/read-file';
import type { ImportTable } from '@/formats/import/table';
import type { InputFile } from '@/formats/input-file';

interface Problem {
  rowNumber: number;
  message: string;
}

export interface ImportReport {
  leads: ImportedLead[];
  problems: Problem[];
}

function getRegionLocale(regionCode: string): ImportLocale {
  const languageTag = new Intl.Locale(`und-${regionCode}`).maximize().toString();
  const hasDecimalComma = (0.5).toLocaleString(languageTag).includes(',');
  return { regionCode, decimalSeparator: hasDecimalComma ? ',' : '.' };
}

function listRowProblems(row: PreviewRow, table: ImportTable): Problem[] {
  const messages = [...row.problems];
  if (row.duplicate) {
    messages.push(`Skipped as a duplicate. ${describeDuplicate(row.duplicate, table.rowNoun)}`);
  }
  return messages.map((message) => ({ rowNumber: row.rowNumber, message }));
}

function getColumnProblem(column: UnsettledColumn, regionCode: string): Problem {
  const formatName = FORMAT_NAMES[column.format[column.example.kind]].toLowerCase();
  const choice = `“${column.example.text}” is read with the ${formatName}, as in ${regionCode}.`;
  return {
    rowNumber: column.example.rowNumber,
    message: `${describeUnsettledColumn(column)} ${choice}`,
  };
}

function getSheetProblem({ sheetName, headerRowNumber = 1 }: ImportTable): Problem {
  const message = `The sheet “${sheetName}” is not read: one import reads one sheet.`;
  return { rowNumber: headerRowNumber, message };
}

/** Runs the import pipeline with the default choices and no existing leads. */
export async function inspectImport(file: InputFile, regionCode: string): Promise<ImportReport> {
  const [table, ...otherTables] = await readImportFile(file);
  const preview = await buildPreview({
    table,
    mapping: mapColumns(table),
    formatChoices: {},
    existingLeads: [],
    locale: getRegionLocale(regionCode),
  });
  const problems = [
    ...preview.unsettledColumns.map((column) => getColumnProblem(column, regionCode)),
    ...preview.rows.flatMap((row) => listRowProblems(row, table)),
  ];
  return {
    leads: listLeadsToImport(preview, false).map((lead) => pick(lead, CSV_COLUMNS)),
    problems: [...sortBy(problems, 'rowNumber'), ...otherTables.map(getSheetProblem)],
  };
}
