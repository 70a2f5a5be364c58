import assert from 'node:assert/strict';
import { test } from 'node:test';

import { ESLint } from 'eslint';

const eslint = new ESLint();

for (const code of [
  'new Intl.Segmenter()',
  'new Intl.ListFormat()',
  'new Intl.NumberFormat().formatToParts(1)',
  "(1).toLocaleString('en', { currencyDisplay: 'narrowSymbol' })",
]) {
  test(`ESLint rejects ${code} in app code`, async () => {
    const [{ messages }] = await eslint.lintText(code, { filePath: 'src/lib/example.ts' });

    assert.match(messages[0].message, /Hermes/);
  });
}
