import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';

import { difference } from 'es-toolkit/array';

function listLockedVersions(lockfilePath) {
  return Object.entries(JSON.parse(readFileSync(lockfilePath, 'utf8')).packages)
    .filter(([path]) => path.includes('node_modules/'))
    .map(([path, { version }]) => `${path.split('node_modules/').at(-1)}@${version}`);
}

test('functions/package-lock.json has only versions from the root lockfile', () => {
  assert.deepEqual(
    difference(
      listLockedVersions('functions/package-lock.json'),
      listLockedVersions('package-lock.json'),
    ),
    [],
    'The lockfiles differ. Run `npm run lock:functions`.',
  );
});

test('the production functions install from their lockfile and load outside the repository', (context) => {
  const deployDirectory = mkdtempSync(join(tmpdir(), 'platebell-functions-'));
  context.after(() => rmSync(deployDirectory, { recursive: true }));
  execSync('npm run build --workspace functions', { stdio: 'pipe' });
  for (const name of ['package.json', 'package-lock.json', 'build']) {
    cpSync(join('functions', name), join(deployDirectory, name), { recursive: true });
  }

  execSync('npm ci --engine-strict --prefer-offline', { cwd: deployDirectory, stdio: 'pipe' });
  const exportNames = execSync(`node --print "Object.keys(require('./')).join()"`, {
    cwd: deployDirectory,
    encoding: 'utf8',
  });

  assert.match(exportNames, /\bsendPush\b/);
});
