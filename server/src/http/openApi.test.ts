import { expect, it } from 'vitest';
import { ROUTES } from '../routes';
import { createOpenApiDocument } from './openApi';

it('docs/openapi.json describes the current routes (`npm run docs:api` regenerates it)', async () => {
  await expect(`${JSON.stringify(createOpenApiDocument(ROUTES), null, 1)}\n`).toMatchFileSnapshot(
    '../../../docs/openapi.json',
  );
});
