import { z } from 'zod';

import { instantSchema } from '@/utils/localTime';
import { recordIdSchema } from '@/utils/recordId';

/** The import that can still be undone. Its shifts are those whose `importId` equals `id`. */
export const lastImportSchema = z.object({
  id: recordIdSchema,
  fileName: z.string(),
  importedAtMs: instantSchema,
});
