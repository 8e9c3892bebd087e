import { expect, test } from 'vitest';
import { z } from 'zod';

import { compileSerializer } from './serializer';

test('an undeclared field is omitted', () => {
  const serialize = compileSerializer({ schema: z.object({ id: z.string() }) });
  expect(serialize({ id: 'a', tokenHash: 'secret' })).toBe('{"id":"a"}');
});

test.each([z.number(), z.int(), z.string(), z.iso.date(), z.enum(['a']), z.object({ id: z.string() })])(
  'null stays null in nullable schema %#',
  (schema) => {
    const serialize = compileSerializer({ schema: z.object({ value: schema.nullable() }) });
    expect(serialize({ value: null })).toBe('{"value":null}');
  },
);
