import fc from 'fast-check';

const EDGE_STRINGS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  "'; DROP TABLE users; --",
  '<script>',
  '%',
  '๑๒',
  'S&J',
  '__proto__',
  '9'.repeat(30),
  'ก'.repeat(900),
  '-1',
  '0000-00-00',
  '2569-01-01',
  '2026-02-30',
  '2026-08-12T25:00:00Z',
];
const EDGE_NUMBERS = [0, -1, 0.5, 1e-320, 2 ** 31, 2 ** 53 - 1, 1e21, 1e308, -1e308];

const malformedValue = fc.oneof(
  fc.constantFrom(...EDGE_STRINGS, ...EDGE_NUMBERS, null, true, [], {}),
  fc.jsonValue({ maxDepth: 2 }),
);

const STRINGS_BY_FORMAT = {
  date: ['2026-08-12', '2026-08-11', '1900-01-01', '2199-12-31'],
  'date-time': [
    '2026-08-12T10:00:00+07:00',
    '2026-09-01T10:00:00.123456Z',
    '1900-01-01T00:00:00+23:59',
    '2199-12-31T23:59:59-23:59',
  ],
  email: ['fuzz@example.com'],
  uri: ['https://example.com/a'],
};

/** Values that mostly satisfy a JSON `schema`, so that they pass validation and reach the handler. */
function createPlausibleValue(schema, knownIds) {
  const createChild = (childSchema) => createValue(childSchema, knownIds);
  const variants = schema.anyOf ?? schema.oneOf;
  if (variants) return fc.oneof(...variants.map(createChild));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  switch (schema.type) {
    case 'object': {
      const properties = Object.entries(schema.properties ?? {}).map(([name, child]) => [name, createChild(child)]);
      return fc.record(Object.fromEntries(properties), { requiredKeys: schema.required ?? [] });
    }
    case 'array':
      return fc.array(createChild(schema.items), { maxLength: 2 });
    case 'number':
    case 'integer':
      return fc.constantFrom(1, 2, 100, schema.minimum ?? -1e308, schema.maximum ?? 1e308);
    case 'boolean':
      return fc.boolean();
    default:
      return fc.constantFrom(...(STRINGS_BY_FORMAT[schema.format] ?? knownIds));
  }
}

function createValue(schema, knownIds) {
  return fc.oneof({ arbitrary: createPlausibleValue(schema, knownIds), weight: 9 }, malformedValue);
}

const encodeParameter = (value) =>
  encodeURIComponent((typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed());

/** Generates `inject` options for an OpenAPI operation, with about one value in ten malformed. */
export function createRequestArbitrary({ method, path, parameters = [], requestBody }, knownIds) {
  const createParameters = (location) => {
    const matches = parameters.filter((parameter) => parameter.in === location);
    const model = Object.fromEntries(
      matches.map(({ name, schema }) => [name, createValue(schema, knownIds).map(encodeParameter)]),
    );
    return fc.record(model, { requiredKeys: matches.filter((match) => match.required).map((match) => match.name) });
  };
  const bodySchema = requestBody?.content['application/json'].schema;

  return fc
    .tuple(
      createParameters('path'),
      createParameters('query'),
      bodySchema ? createValue(bodySchema, knownIds) : fc.constant(),
    )
    .map(([pathValues, queryValues, body]) => {
      const pathname = path.replace(/{(\w+)}/g, (_match, name) => pathValues[name]);
      const query = Object.entries(queryValues).map((pair) => pair.join('='));
      return { method, url: `${pathname}?${query.join('&')}`, payload: JSON.stringify(body) };
    });
}
