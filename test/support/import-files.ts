import { strToU8 } from 'fflate';

import { inspectImport } from '@dev/inspection/import-report';

export function createFile(content: string | Uint8Array) {
  const bytes = typeof content === 'string' ? strToU8(content) : content;
  return { byteCount: bytes.length, readBytes: async () => bytes };
}

/** Runs the whole pipeline with the default choices. */
export function inspectContent(content: string | Uint8Array, regionCode = 'GB') {
  return inspectImport(createFile(content), regionCode);
}

export async function readLeads(content: string | Uint8Array, regionCode?: string) {
  return (await inspectContent(content, regionCode)).leads;
}

/** Returns a file with one named lead for each of `cells`, which fill the column `header`. */
export function createColumnFile(header: string, cells: string[]) {
  const rows = cells.map((cell, index) => `Lead ${index},"${cell.replaceAll('"', '""')}"`);
  return [`Name,${header}`, ...rows].join('\n');
}
