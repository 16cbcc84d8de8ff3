const { buildBaseConfig } = require('../../app.base.config');

module.exports = { ...buildBaseConfig('../../assets'), platforms: ['web'], plugins: [] };
