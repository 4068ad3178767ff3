import { z } from 'zod';

/** The character set makes an id safe to use in a file name. New records get a UUID. */
export const recordIdSchema = z.string().regex(/^[\w-]{1,64}$/);
