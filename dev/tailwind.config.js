// Tailwind reads its configuration from the working directory. Expo must run from dev/, because
// NativeWind delivers no styles to a phone when the working directory is not the project root.
module.exports = require('../tailwind.config');
