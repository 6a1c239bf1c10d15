import { renderProductPhotos } from '../catalog/pictures.js';

const STEP_INTERVAL_HOURS = 9;

const STEPS = {
  approve: (demo, returnRequest) =>
    demo.approveReturn(returnRequest, 'Send it by Ruvu Express bus. We will pay the fare.'),
  reject: (demo, returnRequest) =>
    demo.rejectReturn(returnRequest, 'We tested it before it left the shop.'),
  appeal: (demo, returnRequest) =>
    demo.appealReturn(returnRequest, 'It has not worked since I opened the box.'),
  receive: (demo, returnRequest) => demo.receiveReturn(returnRequest, { restock: false }),
  settle: (demo, { refundId }) => demo.settleRefund(refundId, { operator: demo.accounts.operator }),
};

/** `order` is a key of `demo.orders`, and `qty` counts units of its first line. */
const DEMO_RETURNS = [
  {
    order: 'nursery',
    hoursAgo: 150,
    qty: 1,
    reason: 'wrongSize',
    steps: ['approve', 'receive', 'settle'],
  },
  {
    order: 'teaSet',
    hoursAgo: 70,
    qty: 1,
    note: 'Mfuniko umepasuka.',
    steps: ['approve', 'receive'],
  },
  {
    order: 'twoStores',
    hoursAgo: 50,
    qty: 1,
    reason: 'notAsDescribed',
    note: 'The left side makes no sound.',
    photoEmoji: '1f3a7',
    steps: ['reject', 'appeal'],
  },
  { order: 'wholesale', hoursAgo: 40, qty: 3, note: 'Three caps are broken.', steps: ['approve'] },
  {
    order: 'sportswear',
    hoursAgo: 30,
    reason: 'neverArrived',
    note: 'Sijapokea mzigo wowote, na sijalipa.',
    steps: [],
  },
  { order: 'delivered', hoursAgo: 20, qty: 1, note: 'It does not charge.', steps: ['reject'] },
  {
    order: 'lotion',
    hoursAgo: 5,
    qty: 2,
    note: 'Two bottles leaked in the carton.',
    photoEmoji: '1f9f4',
    steps: [],
  },
];

async function uploadPhotos(demo, buyer, emoji) {
  const photos = await renderProductPhotos({ emoji, color: 'amber', photoCount: 3 });
  const uploads = await Promise.all(
    photos.map((photo) => demo.call(buyer, 'uploadMedia', { purpose: 'return', ...photo })),
  );
  return uploads.map(({ url }) => url);
}

async function createReturn(demo, { order, hoursAgo, photoEmoji, steps, ...fields }) {
  const { profileId, parcelIds } = demo.orders[order];
  const photos = photoEmoji ? await uploadPhotos(demo, { id: profileId }, photoEmoji) : [];
  let returnRequest = await demo.runInPast({ hours: hoursAgo }, () =>
    demo.requestReturn(parcelIds[0], { ...fields, photos }),
  );
  for (const [index, step] of steps.entries()) {
    const hours = hoursAgo - (index + 1) * STEP_INTERVAL_HOURS;
    returnRequest = await demo.runInPast({ hours }, () => STEPS[step](demo, returnRequest));
  }
}

export async function seedDemoData(demo) {
  for (const demoReturn of DEMO_RETURNS) await createReturn(demo, demoReturn);
}
