export default {
  phone: {
    title: 'Twiga T5 phone, 64 GB',
    description:
      'A 6.1-inch smartphone with two SIM slots, 4G and a 5,000 mAh battery that lasts two days. Comes with a charger, a cover and a 12-month warranty.',
    category: 'phones',
    sku: 'TT-101',
    retailPrice: 100000,
    wholesaleTiers: [
      { minQty: 5, unitPrice: 94000 },
      { minQty: 20, unitPrice: 89000 },
    ],
    stock: 180,
    picture: { emoji: '1f4f1', color: 'blue', photoCount: 3 },
  },
  headset: {
    title: 'Wireless headset',
    description:
      'Padded Bluetooth headphones with a microphone for calls. Plays for 20 hours on one charge and folds flat for the bus.',
    category: 'audio',
    sku: 'TT-102',
    retailPrice: 40000,
    wholesaleTiers: [{ minQty: 10, unitPrice: 34000 }],
    stock: 150,
    picture: { emoji: '1f3a7', color: 'blue', photoCount: 3 },
  },
  solarRadio: {
    title: 'Solar radio',
    description:
      'FM and AM radio with a solar panel, a torch and a USB port that charges a phone. Works through a power cut.',
    category: 'audio',
    sku: 'TT-103',
    retailPrice: 24000,
    wholesaleTiers: [{ minQty: 12, unitPrice: 20000 }],
    stock: 120,
    picture: { emoji: '1f4fb', color: 'amber', photoCount: 2 },
  },
  television: {
    title: 'LED television, 32 inch',
    description:
      'HD television with a built-in free-to-air decoder, two HDMI ports and USB playback. Wall bracket included.',
    category: 'audio',
    sku: 'TT-104',
    retailPrice: 298000,
    wholesaleTiers: [{ minQty: 5, unitPrice: 280000 }],
    stock: 45,
    picture: { emoji: '1f4fa', color: 'blue', photoCount: 2 },
  },
  laptop: {
    title: 'Twiga Book laptop, 14 inch',
    description:
      'A light laptop for school and office work, with 8 GB of memory, a 256 GB SSD and eight hours of battery.',
    category: 'electronics',
    sku: 'TT-105',
    retailPrice: 685000,
    wholesaleTiers: [],
    stock: 24,
    picture: { emoji: '1f4bb', color: 'violet', photoCount: 2 },
  },
  powerBank: {
    title: 'Power bank, 20,000 mAh',
    description:
      'Charges a phone four times. Two USB outputs, one USB-C input and a display that shows what is left.',
    category: 'phones',
    sku: 'TT-106',
    retailPrice: 35000,
    wholesaleTiers: [
      { minQty: 6, unitPrice: 31000 },
      { minQty: 24, unitPrice: 28000 },
    ],
    stock: 210,
    picture: { emoji: '1f50b', color: 'green' },
  },
  charger: {
    title: 'Fast charger with USB-C cable',
    description:
      'A 20 W three-pin wall charger with a one-metre braided cable and protection against power surges.',
    category: 'phones',
    sku: 'TT-107',
    retailPrice: 12000,
    wholesaleTiers: [
      { minQty: 10, unitPrice: 9500 },
      { minQty: 50, unitPrice: 8000 },
    ],
    stock: 460,
    picture: { emoji: '1f50c', color: 'amber' },
  },
  smartWatch: {
    title: 'Smart watch',
    description:
      'Shows calls and messages, and counts steps and heartbeats. Splash-proof, with a week of battery.',
    category: 'electronics',
    sku: 'TT-108',
    retailPrice: 55000,
    wholesaleTiers: [],
    variants: [
      { name: 'Black', stock: 30 },
      { name: 'Rose gold', stock: 18 },
    ],
    picture: { emoji: '231a', color: 'pink', photoCount: 2 },
  },
  speaker: {
    title: 'Bluetooth speaker, 10 W',
    description:
      'A portable speaker with deep bass, FM radio and a memory card slot. Plays for ten hours.',
    category: 'audio',
    sku: 'TT-109',
    retailPrice: 45000,
    wholesaleTiers: [{ minQty: 6, unitPrice: 40000 }],
    stock: 64,
    picture: { emoji: '1f50a', color: 'violet' },
  },
  torch: {
    title: 'Rechargeable LED torch',
    description:
      'Lights up to 100 metres ahead and runs for six hours. Charges from any phone charger.',
    category: 'electronics',
    sku: 'TT-110',
    retailPrice: 9000,
    wholesaleTiers: [
      { minQty: 12, unitPrice: 7500 },
      { minQty: 48, unitPrice: 6500 },
    ],
    stock: 300,
    picture: { emoji: '1f526', color: 'green' },
  },
  camera: {
    title: 'Compact digital camera',
    description:
      'A 20-megapixel camera with 5× zoom for weddings and passport photos. Includes a 32 GB card and a pouch.',
    category: 'electronics',
    sku: 'TT-111',
    retailPrice: 240000,
    wholesaleTiers: [],
    stock: 3,
    picture: { emoji: '1f4f7', color: 'amber' },
  },
};
