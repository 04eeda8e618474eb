module.exports = require('@tinlet/mobile/babel.config');
