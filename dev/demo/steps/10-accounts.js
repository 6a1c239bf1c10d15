import { parseContact } from '@fyeka/domain/contact';
import { setOperator } from '../../../functions/features/accounts/setOperator.js';
import { DEMO_ACCOUNTS } from '../accounts.js';

// Earlier than any history that a later step creates.
const SIGN_UP_DAYS_AGO = 90;

const ADDRESSES = {
  earner: { region: 'Arusha', district: 'Arusha', street: '8 Sokoine Road' },
  shopper1: { region: 'Dar es Salaam', district: 'Kinondoni', street: '24 Mwai Kibaki Road' },
  shopper2: { region: 'Kilimanjaro', district: 'Moshi', street: '5 Mawenzi Road' },
  shopper3: { region: 'Dar es Salaam', district: 'Temeke', street: '61 Kilwa Road' },
  shopper4: { region: 'Mwanza', district: 'Nyamagana', street: '17 Kenyatta Road' },
  shopper5: { region: 'Dodoma', district: 'Dodoma', street: '3 Nyerere Road' },
  shopper6: { region: 'Dar es Salaam', district: 'Ilala', street: '40 Uhuru Street' },
};

/** Addresses have no callable: the app writes them to Firestore itself. */
async function saveAddress(db, { id: profileId, phone }, address) {
  const reference = db.collection('addresses').doc();
  await reference.set({
    id: reference.id,
    profileId,
    label: 'Home',
    ...address,
    phone,
    isDefault: true,
  });
  return reference.id;
}

export async function seedDemoData(demo) {
  const { accounts } = demo;
  await demo.runInPast({ days: SIGN_UP_DAYS_AGO }, async () => {
    for (const [key, { contact, name, isReferred }] of Object.entries(DEMO_ACCOUNTS)) {
      const referralCode = isReferred ? accounts.earner.referralCode : undefined;
      accounts[key] = await demo.signUp({ contact, name, referralCode });
      if (key === 'earner') await demo.call(accounts.earner, 'joinEarningProgramme');
    }
  });
  for (const [key, address] of Object.entries(ADDRESSES)) {
    accounts[key].addressId = await saveAddress(demo.db, accounts[key], address);
  }
  const operatorContact = parseContact(DEMO_ACCOUNTS.operator.contact);
  accounts.operator = await setOperator(await demo.createContext(), operatorContact, true);
}
