import { parseArgs } from 'node:util';
import { parseContact } from '@fyeka/domain/contact';
import { syncRoleClaims } from '../functions/features/accounts/roles.js';
import { setOperator } from '../functions/features/accounts/setOperator.js';
import { createOperatorContext, exitWithError } from './operatorContext.js';

const { values, positionals } = parseArgs({
  options: { revoke: { type: 'boolean', default: false } },
  allowPositionals: true,
});
// An unquoted phone number arrives as several arguments.
const contact = parseContact(positionals.join(' '));
if (contact.reason) exitWithError('Usage: npm run grant-admin -- [--revoke] <phone or e-mail>');

const context = await createOperatorContext();
const profile = await setOperator(context, contact, !values.revoke);
if (!profile) exitWithError(`No account uses ${contact.value}.`);
// setOperator only logs a failure to write the claims; this command must report it.
await syncRoleClaims(context.auth, profile);

const account = `${contact.value} (${profile.name || 'not signed up yet'})`;
console.log(`${account} is ${values.revoke ? 'no longer' : 'now'} an operator.`);
