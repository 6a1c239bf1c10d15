const MESSAGE_INTERVAL_HOURS = 0.15;

// Each message is `[sender, text]`. The last sender's messages stay unread unless `isRead`.
const DEMO_CONVERSATIONS = [
  {
    shopper: 'shopper1',
    product: 'cookingOil',
    hoursAgo: 75,
    isRead: true,
    messages: [
      ['shopper', 'Habari, mnasafirisha hadi Dar es Salaam?'],
      ['seller', 'Karibu sana. Ndiyo, tunatuma kwa basi kila siku. Mzigo unafika kesho yake.'],
      ['shopper', 'Asante, nitaagiza wiki hii.'],
    ],
  },
  {
    shopper: 'shopper1',
    product: 'phone',
    hoursAgo: 27,
    isRead: true,
    messages: [
      ['shopper', 'Hello, does this phone take two SIM cards?'],
      ['seller', 'Yes, two SIM cards and a memory card. It has a 12-month warranty.'],
    ],
  },
  {
    shopper: 'shopper1',
    product: 'phone',
    hoursAgo: 2,
    messages: [
      ['shopper', 'Is the charger in the box?'],
      ['seller', 'It is, with a cover and earphones.'],
      ['seller', 'Order before 15:00 and it leaves today.'],
    ],
  },
  {
    shopper: 'shopper2',
    product: 'solarRadio',
    hoursAgo: 1,
    messages: [
      ['shopper', 'Habari. Redio hii inaweza kuchaji simu?'],
      ['shopper', 'Nahitaji pisi 20 kwa ajili ya duka langu Moshi.'],
    ],
  },
];

async function createConversation(demo, { hoursAgo, isRead, messages, ...keys }) {
  const { id: productId, storeId } = demo.products[keys.product];
  const thread = await demo.openThread(demo.accounts[keys.shopper], storeId);
  const accounts = { shopper: { id: thread.shopperId }, seller: { id: thread.sellerId } };
  const markRead = (account, sequence) =>
    demo.call(account, 'markThreadRead', { threadId: thread.id, sequence });

  for (const [index, [sender, text]] of messages.entries()) {
    const hours = hoursAgo - index * MESSAGE_INTERVAL_HOURS;
    const { sequence } = await demo.runInPast({ hours }, () =>
      demo.sendMessage(accounts[sender], thread, { text, productId }),
    );
    const readers = isRead ? Object.values(accounts) : [accounts[sender]];
    for (const reader of readers) await markRead(reader, sequence);
  }
}

export async function seedDemoData(demo) {
  for (const conversation of DEMO_CONVERSATIONS) await createConversation(demo, conversation);
}
