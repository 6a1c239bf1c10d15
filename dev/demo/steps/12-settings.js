const SETUP_DAYS_AGO = 89;

const SETTINGS = {
  regionDeliveryFees: [
    { region: 'Kigoma', fee: 12_000 },
    { region: 'Kagera', fee: 11_000 },
  ],
  bankAccount: {
    bankName: 'Ruvu Bank',
    accountName: 'Fyeka Limited',
    accountNumber: '0150000123456',
  },
  supportPhone: '0754 000 900',
  supportEmail: 'support@fyeka.example',
  termsUrl: 'https://fyeka.example/terms',
  privacyUrl: 'https://fyeka.example/privacy',
};

export async function seedDemoData(demo) {
  await demo.runInPast({ days: SETUP_DAYS_AGO }, () =>
    demo.call(demo.accounts.operator, 'saveSettings', SETTINGS),
  );
}
