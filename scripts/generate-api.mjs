// Writes the OpenAPI file and the app's copies of the server's types, catalog, palette and outfit rules.
// With --check, writes nothing and fails if a file is stale.
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import openapiTS, { astToString } from 'openapi-typescript';
import { format, resolveConfig } from 'prettier';

const SCHEMA_HEADER = '// Generated from server/openapi.json by `npm run generate:api`.\n\n';

process.chdir(fileURLToPath(new URL('..', import.meta.url)));

const { openapi, garmentTypes, namedColors, outfitRules } = JSON.parse(
  execFileSync('poetry', ['run', 'python', '-m', 'app.export'], { cwd: 'server' }).toString(),
);
const schemaAst = await openapiTS(structuredClone(openapi), { defaultNonNullable: false });

const sourceByPath = {
  'server/openapi.json': JSON.stringify(openapi, null, 2),
  'src/api/generated/schema.ts': SCHEMA_HEADER + astToString(schemaAst),
  'src/api/generated/garmentTypes.json': JSON.stringify(garmentTypes),
  'src/api/generated/namedColors.json': JSON.stringify(namedColors),
  'src/api/generated/outfitRules.json': JSON.stringify(outfitRules),
};

for (const [path, source] of Object.entries(sourceByPath)) {
  const content = await format(source, { ...(await resolveConfig(path)), filepath: path });
  if (!process.argv.includes('--check')) {
    writeFileSync(path, content);
  } else if (!existsSync(path) || readFileSync(path, 'utf8') !== content) {
    console.error(`${path} is stale: run \`npm run generate:api\`.`);
    process.exitCode = 1;
  }
}
