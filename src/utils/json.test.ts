import { z } from 'zod';

import { parseJson } from './json';

it.each([null, '{', '"text"'])('parseJson returns undefined for %s', (text) => {
  expect(parseJson(text, z.number())).toBeUndefined();
});

it("parseJson rethrows the error of a schema's transform", () => {
  const schema = z.null().transform((value) => value.role);
  expect(() => parseJson('null', schema)).toThrow(TypeError);
});
