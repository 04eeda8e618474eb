const { createMetroConfig } = require('@tinlet/mobile/config/createMetroConfig');

module.exports = createMetroConfig(__dirname);
