const { buildMetroConfig } = require('./buildMetroConfig');

module.exports = buildMetroConfig(__dirname);
