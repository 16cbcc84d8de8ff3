// Writes the server's OpenAPI document and the app's types. With --check, only compares them.
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import openapiTS, { astToString, COMMENT_HEADER } from 'openapi-typescript';

import { buildServerBinaries, DEV_SERVER_PATH } from './devServer.mjs';

const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });

buildServerBinaries();
const document = execFileSync(DEV_SERVER_PATH, ['openapi'], { encoding: 'utf8' });
const types = await openapiTS(document, { defaultNonNullable: false });
const generatedFiles = {
  'server/openapi.json': document,
  'src/api/schema.ts': COMMENT_HEADER + astToString(types),
};

for (const [path, content] of Object.entries(generatedFiles)) {
  if (!options.check) {
    writeFileSync(path, content);
  } else if (readFileSync(path, 'utf8') !== content) {
    console.error(`${path} is stale. Run "npm run generate:api".`);
    process.exitCode = 1;
  }
}
