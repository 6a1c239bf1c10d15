import { RETURN_WINDOW_DAYS } from '@fyeka/domain/limits';

export const LINK_TEXTS = {
  en: {
    languageName: 'English',
    join: {
      title: 'Join me on Fyeka',
      description: 'Buy retail or wholesale, slash prices with friends, and get it delivered.',
    },
    notFound: {
      title: 'This is no longer available',
      description: 'The link may be incomplete or out of date. See what else is on Fyeka.',
    },
    productDescription: `Delivered to your door, with a full refund within ${RETURN_WINDOW_DAYS} days.`,
    describeWholesale: (minQty) => `Wholesale price, from ${minQty}. Delivered to your door.`,
    describeSlash: ({ firstName, cutAmount, floorPrice }) =>
      `Help ${firstName || 'a friend'} slash the price to ${floorPrice}. Your tap cuts ${cutAmount} and costs you nothing.`,
    slashEnded: 'This slash is over. You can start your own on Fyeka.',
    openApp: 'Open the Fyeka app',
    openWeb: 'Continue in the browser',
    installAndroid: 'Get the app for Android',
    installIos: 'Get the app for iPhone',
    slashCode: 'Slash code to type in the app',
    referralCode: 'Referral code for signing up',
  },
  sw: {
    languageName: 'Kiswahili',
    join: {
      title: 'Jiunge nami Fyeka',
      description: 'Nunua rejareja au kwa jumla, fyeka bei na marafiki, na uletewe ulipo.',
    },
    notFound: {
      title: 'Hii haipatikani tena',
      description: 'Huenda link haijakamilika au imepitwa na wakati. Tazama bidhaa nyingine Fyeka.',
    },
    productDescription: `Unaletewa ulipo, na unaweza kurudishiwa pesa yote ndani ya siku ${RETURN_WINDOW_DAYS}.`,
    describeWholesale: (minQty) => `Bei ya jumla huanza ${minQty}+. Unaletewa ulipo.`,
    describeSlash: ({ firstName, cutAmount, floorPrice }) =>
      `Msaidie ${firstName || 'rafiki'} kufyeka bei hadi ${floorPrice}. Ukigusa unafyeka ${cutAmount}, bila malipo.`,
    slashEnded: 'Kufyeka bei hii kumeisha. Unaweza kuanza kufyeka bei yako kwenye Fyeka.',
    openApp: 'Fungua app ya Fyeka',
    openWeb: 'Endelea kwenye kivinjari',
    installAndroid: 'Pakua app ya Android',
    installIos: 'Pakua app ya iPhone',
    slashCode: 'Code ya kufyeka ya kuandika kwenye app',
    referralCode: 'Code ya mwaliko ya kujisajili',
  },
};
