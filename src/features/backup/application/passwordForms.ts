import { z } from 'zod';

import { toErrorMessage } from '@/core/inputSchemas';

const MIN_PASSWORD_LENGTH = 8;

export const newPasswordSchema = z
  .object({
    password: z.string().min(MIN_PASSWORD_LENGTH, toErrorMessage('backup.password.tooShort')),
    confirmation: z.string(),
  })
  .refine(({ password, confirmation }) => password === confirmation, {
    path: ['confirmation'],
    error: toErrorMessage('backup.password.mismatch'),
  });

export const existingPasswordSchema = z.object({
  password: z.string().min(1, toErrorMessage('common.required')),
});
