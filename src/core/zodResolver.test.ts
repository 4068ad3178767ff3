import { z } from 'zod';

import { moneyInput } from './inputSchemas';
import { zodResolver } from './zodResolver';

function validate(shape, values) {
  return zodResolver(z.object(shape))(values, undefined, { fields: {} });
}

it("returns the schema's output for valid values", async () => {
  expect(await validate({ rate: moneyInput }, { rate: '2.13' })).toEqual({
    values: { rate: 213 },
    errors: {},
  });
});

it('nests the error of a row under its index', async () => {
  const roles = z.array(z.object({ rate: moneyInput }));

  const { errors } = await validate({ roles }, { roles: [{ rate: '2.13' }, { rate: '' }] });

  expect(errors.roles[1].rate.message).toBe('common.required');
});

it('reports the first issue of a field', async () => {
  const name = z.string().min(1, 'empty').min(3, 'short');

  expect((await validate({ name }, { name: '' })).errors.name.message).toBe('empty');
});
