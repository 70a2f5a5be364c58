import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { test } from 'node:test';

// These tests read the output of `expo export`.

const MAX_BYTECODE_BYTES = 8_500_000;

const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));
const { fileMetadata } = readJson('dist/metadata.json');

for (const platform of ['ios', 'android']) {
  const bundlePath = `dist/${fileMetadata[platform].bundle}`;

  test(`the ${platform} bytecode is at most 8.5 MB`, (context) => {
    const { size } = statSync(bundlePath);
    context.diagnostic(`${size.toLocaleString('en')} bytes`);

    assert.ok(size <= MAX_BYTECODE_BYTES);
  });

  test(`the ${platform} bundle has no development or test code`, () => {
    const ownSources = readJson(`${bundlePath}.map`).sources.filter(
      (path) => !path.includes('node_modules'),
    );

    assert.ok(ownSources.includes('/src/theme.ts'));
    assert.deepEqual(
      ownSources.filter((path) => /^\/(dev|test|bench|functions)\/|\.test\./.test(path)),
      [],
    );
  });
}
