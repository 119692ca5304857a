import { z } from 'zod';

import { DEFAULT_LEAD_COUNT } from '@dev/sample-data/sample-data';

const permissionSchema = z.enum(['granted', 'undetermined', 'denied']).default('granted');

/** The query parameters of the preview. docs/development.md describes each one. */
const previewOptionsSchema = z.object({
  leadCount: z.coerce.number<number>().int().min(0).max(20_000).default(DEFAULT_LEAD_COUNT),
  values: z.enum(['normal', 'long']).default('normal'),
  storage: z.enum(['working', 'failing', 'unreadable', 'damaged']).default('working'),
  notifications: permissionSchema,
  exactAlarms: z.enum(['granted', 'denied']).optional(),
  calendar: permissionSchema,
  contacts: permissionSchema,
  fontScale: z.coerce.number<number>().min(0.5).max(4).default(1),
  /** Discards the changes that were made to this sample. */
  reset: z.string().optional(),
});

export type PreviewOptions = z.output<typeof previewOptionsSchema>;
export type PreviewParameters = z.input<typeof previewOptionsSchema>;

export function parsePreviewOptions(query: URLSearchParams): PreviewOptions {
  const result = previewOptionsSchema.safeParse(Object.fromEntries(query));
  if (!result.success) throw new Error(`Invalid query parameter\n${z.prettifyError(result.error)}`);
  return result.data;
}
