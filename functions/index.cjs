// CommonJS, because Firebase deploys a module's exports and these names are computed.
const { createCloudFunctions } = require('./cloudFunctions.js');
const { readConfig } = require('./core/config.js');
const { createServer } = require('./server.js');
const { loadServices } = require('./services/loadServices.js');

module.exports = createCloudFunctions(
  createServer({ services: loadServices(process.env), config: readConfig(process.env) }),
);
