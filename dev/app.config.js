const { expo } = require('../app.json');

module.exports = {
  ...expo,
  icon: '../assets/icon.png',
  platforms: [...expo.platforms, 'web'],
};
