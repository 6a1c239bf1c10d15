/** The demo shop's logins. The keys are those of `demo.accounts` in the demo steps. */
export const DEMO_ACCOUNTS = {
  operator: { role: 'Operator', name: 'Rehema Mushi', contact: '0754 000 001' },
  seller1: { role: 'Seller', name: 'Hamisi Mrisho', contact: '0754 000 011' },
  seller2: { role: 'Seller', name: 'Zawadi Kimaro', contact: '0754 000 012' },
  seller3: { role: 'Seller', name: 'Salma Abdallah', contact: '0754 000 013' },
  seller4: { role: 'Seller', name: 'Godfrey Massawe', contact: '0754 000 014' },
  seller5: { role: 'Seller', name: 'Upendo Mwakyusa', contact: '0754 000 015' },
  seller6: { role: 'Seller', name: 'Daudi Magesa', contact: '0754 000 016' },
  earner: { role: 'Earner', name: 'Baraka Mollel', contact: '0754 000 021' },
  shopper1: { role: 'Shopper', name: 'Asha Juma', contact: '0754 000 031' },
  shopper2: { role: 'Shopper', name: 'Neema Lyimo', contact: '0754 000 032', isReferred: true },
  shopper3: { role: 'Shopper', name: 'Juma Athumani', contact: '0754 000 033' },
  shopper4: { role: 'Shopper', name: 'Grace Mwita', contact: '0754 000 034', isReferred: true },
  shopper5: { role: 'Shopper', name: 'Emmanuel Shayo', contact: '0754 000 035', isReferred: true },
  shopper6: { role: 'Shopper', name: 'Mwanaidi Said', contact: '0754 000 036' },
  emailShopper: {
    role: 'Shopper without a phone',
    name: 'Imani Komba',
    contact: 'imani@example.com',
  },
};
