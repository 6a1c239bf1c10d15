// The dev entry of the server. CommonJS, because the exported names are computed.
require('../lib/environment.js');
const { isDiscovery } = require('../../functions/core/environment.js');
const { createDevFunctions } = require('./devFunctions.js');

module.exports = createDevFunctions();

// dev/lib/serverReload.js waits for this line.
if (!isDiscovery(process.env)) console.log('The server has loaded.');
