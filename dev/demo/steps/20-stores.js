import { renderBanner, renderLogo } from '../catalog/pictures.js';
import { DEMO_STORES } from '../catalog/stores.js';

const OPENED_DAYS_AGO = 85;

async function openStore(demo, store) {
  const { name, region, brand } = store;
  const owner = demo.accounts[store.owner];
  const details = { name, region, phone: owner.phone };
  const { storeId } = await demo.call(owner, 'applyForStore', details);
  const review = { storeId, status: 'active', isOfficial: brand !== null, brand };
  await demo.call(demo.accounts.operator, 'reviewStore', review);

  const uploadPhoto = (photo) => demo.call(owner, 'uploadMedia', { purpose: 'store', ...photo });
  const logo = await uploadPhoto(await renderLogo(store));
  const banner = await uploadPhoto(await renderBanner(store));
  await demo.call(owner, 'saveStore', { ...details, logo: logo.url, banner: banner.url });

  Object.assign(owner, await demo.getDocument(`profiles/${owner.id}`));
  return demo.getDocument(`stores/${storeId}`);
}

/** Fills `demo.stores` with the approved stores, and leaves one application for the operator. */
export async function seedDemoData(demo) {
  await demo.runInPast({ days: OPENED_DAYS_AGO }, async () => {
    for (const [key, store] of Object.entries(DEMO_STORES)) {
      demo.stores[key] = await openStore(demo, store);
    }
  });
  const applicant = demo.accounts.shopper6;
  const application = { name: 'Mwanaidi Vitenge', region: 'Dar es Salaam', phone: applicant.phone };
  await demo.runInPast({ hours: 5 }, () => demo.call(applicant, 'applyForStore', application));
}
