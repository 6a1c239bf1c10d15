import { parseContact } from '@fyeka/domain/contact';
import { createContext } from '../../../functions/core/context.js';
import { setOperator } from '../../../functions/features/accounts/setOperator.js';
import { DEMO_ACCOUNTS } from '../accounts.js';

// Earlier than any history that a later step creates.
const SIGN_UP_DAYS_AGO = 90;

export async function seedDemoData(demo) {
  await demo.runInPast({ days: SIGN_UP_DAYS_AGO }, async () => {
    for (const [key, { contact, name }] of Object.entries(DEMO_ACCOUNTS)) {
      demo.accounts[key] = await demo.signUp({ contact, name });
    }
  });
  const operatorContact = parseContact(DEMO_ACCOUNTS.operator.contact);
  demo.accounts.operator = await setOperator(
    await createContext(demo.server),
    operatorContact,
    true,
  );
}
