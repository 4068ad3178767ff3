import { z } from 'zod';

import { recordIdSchema } from '@/utils/recordId';

export const lastImportSchema = z.object({ id: recordIdSchema });
