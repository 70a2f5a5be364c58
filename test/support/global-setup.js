const { startEmulators } = require('./emulators');

module.exports = async ({ maxWorkers }) => {
  globalThis.stopEmulators = await startEmulators(maxWorkers);
};
