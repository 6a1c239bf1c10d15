// CommonJS, because Firebase deploys a module's exports and these names are computed.
const { createCloudFunctions } = require('./cloudFunctions.js');
const { readConfig } = require('./core/config.js');
const { assertSecrets, readEnvironment } = require('./core/environment.js');
const { createServer } = require('./server.js');
const { loadServices } = require('./services/loadServices.js');

const env = readEnvironment(process.env);
const config = readConfig(env);
assertSecrets(env, config.secretNames);

module.exports = createCloudFunctions(createServer({ services: loadServices(env), config }));
