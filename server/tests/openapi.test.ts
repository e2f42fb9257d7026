import { expect, test } from 'vitest';
import committedDocument from '../openapi.json' with { type: 'json' };
import { createOpenApiDocument } from '../src/openapi.ts';

test('openapi.json matches the route schemas (npm run generate:openapi)', () => {
  expect(committedDocument).toEqual(createOpenApiDocument());
});
