const { expo } = require('../app.json');

module.exports = {
  ...expo,
  // `npm run typecheck` generates the route types from the repository root.
  experiments: { typedRoutes: false },
  icon: '../assets/icon.png',
  platforms: [...expo.platforms, 'web'],
};
