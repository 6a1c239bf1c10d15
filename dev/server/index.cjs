// The dev entry of the server. CommonJS, because the exported names are computed.
require('../lib/environment.js');
const { createDevFunctions } = require('./devFunctions.js');

module.exports = createDevFunctions();
