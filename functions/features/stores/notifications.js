export function describeStoreApproved({ name }) {
  return {
    kind: 'storeApproved',
    topic: 'orders',
    link: '/seller',
    text: {
      en: { title: 'Your store is open', body: `${name} can now sell on Fyeka.` },
      sw: { title: 'Duka lako limefunguliwa', body: `Duka la ${name} sasa linaweza kuuza Fyeka.` },
    },
  };
}

export function describeStoreSuspended({ name }) {
  return {
    kind: 'storeSuspended',
    topic: 'orders',
    link: '/open-store',
    text: {
      en: { title: 'Your store is on hold', body: `${name} cannot sell for now. Contact support.` },
      sw: {
        title: 'Duka lako limesimamishwa',
        body: `Duka la ${name} haliwezi kuuza kwa sasa. Wasiliana na huduma kwa wateja.`,
      },
    },
  };
}

export function describeStoreDeclined({ name }) {
  return {
    kind: 'storeDeclined',
    topic: 'orders',
    link: '/open-store',
    text: {
      en: {
        title: 'Your application was declined',
        body: `We did not approve ${name}. You can apply again.`,
      },
      sw: {
        title: 'Ombi lako limekataliwa',
        body: `Hatujaidhinisha duka la ${name}. Unaweza kuomba tena.`,
      },
    },
  };
}
