// Exports the production bundles, and fails when one holds a dev/ module or exceeds the size limit.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';

const OUTPUT_DIRECTORY = 'output/bundle';
const MAX_BYTECODE_BYTES = 6_000_000;

const readJson = (filePath) => JSON.parse(readFileSync(`${OUTPUT_DIRECTORY}/${filePath}`, 'utf8'));

const expoPath = createRequire(import.meta.url).resolve('expo/bin/cli');
execFileSync(process.execPath, [expoPath, 'export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY], {
  stdio: ['ignore', 'ignore', 'inherit'],
  env: {
    ...process.env,
    EXPO_PUBLIC_API_URL: 'https://api.example.com',
    EXPO_PUBLIC_WEATHER_URL: 'https://weather.example.com',
  },
});

for (const platform of ['ios', 'android']) {
  const { bundle, assets } = readJson('metadata.json').fileMetadata[platform];
  const { sources } = readJson(`${bundle}.map`);
  const byteCount = statSync(`${OUTPUT_DIRECTORY}/${bundle}`).size;
  const fontCount = assets.filter(({ ext }) => ext === 'ttf').length;
  console.log(
    `${platform}: ${(byteCount / 1e6).toFixed(2)} MB of Hermes bytecode, ${sources.length} modules, ${fontCount} fonts`,
  );

  assert.ok(sources.includes('/App.tsx'), 'sources must be paths from the repository root');
  assert.deepEqual(
    sources.filter((source) => source.startsWith('/dev/')),
    [],
    `The ${platform} bundle contains dev/ modules`,
  );
  assert.ok(byteCount <= MAX_BYTECODE_BYTES, `The ${platform} bundle exceeds ${MAX_BYTECODE_BYTES} bytes`);
}
