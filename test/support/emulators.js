// A commit in the Firestore emulator notifies every listen stream of the project, and fails with
// UNKNOWN if any client is closing one. Each Jest worker therefore gets emulators of its own.

const { execSync, spawn } = require('node:child_process');
const { once } = require('node:events');
const { rmSync, writeFileSync } = require('node:fs');

const { mapValues } = require('es-toolkit/object');

const baseConfig = require('../../firebase.test.json');

/** Worker 1 uses the ports of firebase.test.json, and each further worker the next higher ones. */
function getWorkerEmulators(workerId = Number(process.env.JEST_WORKER_ID ?? 1)) {
  return mapValues(baseConfig.emulators, (settings) =>
    settings.port
      ? mapValues(settings, (value) => (typeof value === 'number' ? value + workerId - 1 : value))
      : settings,
  );
}

/** Resolves to a function that stops the emulators. Emulators that are already running are reused. */
async function startWorkerEmulators(workerId) {
  const emulators = getWorkerEmulators(workerId);
  const isRunning = await fetch(`http://${emulators.hub.host}:${emulators.hub.port}`).then(
    () => true,
    () => false,
  );
  if (isRunning) return () => undefined;

  // The Firebase CLI takes the directory of the configuration file as the project root.
  const configPath = `firebase.test-${workerId}.json`;
  writeFileSync(configPath, JSON.stringify({ ...baseConfig, emulators }));
  const firebase = spawn('firebase', [
    'emulators:start',
    '--config',
    configPath,
    '--project',
    'demo-platebell',
  ]);
  let output = '';
  await new Promise((resolve, reject) => {
    firebase.stderr.resume();
    firebase.stdout.on('data', (data) => {
      output += data;
      if (data.includes('All emulators ready')) resolve();
    });
    firebase.on('error', reject);
    firebase.on('exit', () =>
      reject(new Error(`The emulators of worker ${workerId} exited:\n${output}`)),
    );
  }).finally(() => rmSync(configPath));

  return () => firebase.kill('SIGINT') && once(firebase, 'exit');
}

async function startEmulators(workerCount) {
  execSync('npm run build --workspace dev', { stdio: 'pipe' });
  const stopFunctions = await Promise.all(
    Array.from({ length: workerCount }, (_, index) => startWorkerEmulators(index + 1)),
  );
  return () => Promise.all(stopFunctions.map((stopEmulators) => stopEmulators()));
}

module.exports = { getWorkerEmulators, startEmulators };
