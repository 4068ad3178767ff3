import { parseArgs } from 'node:util';

import { z } from 'zod';

import { LANGUAGES } from '@/features/settings/domain/settings.types';

const optionsSchema = z.object({
  /** A regular expression that selects scenes by name. */
  only: z.string().default(''),
  language: z.enum(LANGUAGES).default('en'),
  width: z.coerce.number().int().positive().default(390),
  height: z.coerce.number().int().positive().default(844),
  dark: z.boolean().default(false),
  'large-text': z.boolean().default(false),
  'skip-build': z.boolean().default(false),
  output: z.string().default('screenshots'),
});
export type ScreenshotOptions = z.infer<typeof optionsSchema>;

export function parseOptions(): ScreenshotOptions {
  const { values } = parseArgs({
    options: {
      only: { type: 'string' },
      language: { type: 'string' },
      width: { type: 'string' },
      height: { type: 'string' },
      dark: { type: 'boolean' },
      'large-text': { type: 'boolean' },
      'skip-build': { type: 'boolean' },
      output: { type: 'string' },
    },
  });
  return optionsSchema.parse(values);
}
