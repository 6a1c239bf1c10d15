import { createRequire } from 'node:module';
import { readInteger } from '../core/config.js';
import { isDiscovery } from '../core/environment.js';
import { REQUIRED_MEMBERS } from './interfaces.js';
import { createSmtpMailService } from './smtpMailService.js';

const DEFAULT_SMTP_PORT = 587;

// A relative module name resolves from the functions directory.
const requireModule = createRequire(new URL('../package.json', import.meta.url));

function loadProvider(env, settingName, interfaceName) {
  const moduleName = env[settingName];
  if (!moduleName) return undefined;
  const description = `${settingName} names the module "${moduleName}"`;

  let providerModule;
  try {
    providerModule = requireModule(moduleName);
  } catch (error) {
    throw new Error(`${description}, which cannot be loaded.`, { cause: error });
  }
  if (typeof providerModule.createProvider !== 'function') {
    throw new Error(`${description}, which does not export createProvider(env).`);
  }
  // createProvider may need secrets, which discovery lacks.
  if (isDiscovery(env)) return undefined;

  const provider = providerModule.createProvider(env);
  for (const [member, type] of Object.entries(REQUIRED_MEMBERS[interfaceName])) {
    if (typeof provider?.[member] !== type) {
      throw new Error(`${description}, whose ${interfaceName} lacks the ${type} "${member}".`);
    }
  }
  return provider;
}

function loadMailService(env) {
  if (!env.SMTP_HOST) return undefined;
  if (!env.SMTP_FROM) throw new Error('SMTP_HOST is set, so SMTP_FROM must be set too.');
  return createSmtpMailService({
    host: env.SMTP_HOST,
    port: readInteger(env, 'SMTP_PORT', DEFAULT_SMTP_PORT),
    user: env.SMTP_USER,
    password: env.SMTP_PASSWORD?.trim(),
    from: env.SMTP_FROM,
  });
}

/**
 * Builds the production services from the environment variables in `env`.
 * @returns {import('./interfaces.js').Services}
 */
export function loadServices(env) {
  return {
    clock: { getTime: Date.now },
    mail: loadMailService(env),
    sms: loadProvider(env, 'SMS_PROVIDER', 'SmsService'),
    gateway: loadProvider(env, 'PAYMENT_PROVIDER', 'PaymentGateway'),
    push: loadProvider(env, 'PUSH_PROVIDER', 'PushService'),
  };
}
