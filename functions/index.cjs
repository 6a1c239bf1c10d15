// CommonJS, because Firebase deploys a module's exports and these names are computed.
const { readConfig } = require('./core/config.js');
const { assertSecrets, readEnvironment } = require('./core/environment.js');
const { createCloudFunction } = require('./createCloudFunction.js');
const { createServer } = require('./server.js');
const { loadServices } = require('./services/loadServices.js');

const env = readEnvironment(process.env);
const config = readConfig(env);
assertSecrets(env, config.secretNames);

const server = createServer({ services: loadServices(env), config });

// A deployed instance serves only FUNCTION_TARGET, so it starts without loading every feature.
const { FUNCTION_TARGET: targetName } = env;
module.exports = targetName
  ? { [targetName]: createCloudFunction(server, targetName) }
  : require('./cloudFunctions.js').createCloudFunctions(server);
