const { createDevConfig } = require('../createDevConfig');

module.exports = createDevConfig(require('../../tv/app.config'));
