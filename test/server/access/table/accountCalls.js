import { ANY_ACCOUNT, EARNER, overrideOutcomes, OWNER, THREAD_PARTICIPANT } from './policies.js';

export const ACCOUNT_CALLS = [
  ['saveName', ANY_ACCOUNT, () => ({ name: 'Rehema Said' })],
  [
    'addPhone',
    overrideOutcomes(ANY_ACCOUNT, { stranger: 'phoneAlreadySet', applicant: 'ok' }),
    ({ challenge }) => challenge,
  ],
  ['exportAccountData', overrideOutcomes(ANY_ACCOUNT, { owner: 'ok', seller: 'ok', friend: 'ok' })],
  [
    'exportAccountData',
    ANY_ACCOUNT,
    ({ thread }) => ({ after: { section: 'messages', cursor: `threads/${thread.id}/messages/0` } }),
  ],
  ['checkAccountDeletion', ANY_ACCOUNT],
  ['deleteAccount', ANY_ACCOUNT, () => ({ waivedAmount: 0 })],
  ['markInboxRead', ANY_ACCOUNT],
  ['registerDevice', ANY_ACCOUNT, () => ({ token: 'another-token', platform: 'ios' })],
  ['listSavedProducts', ANY_ACCOUNT, ({ now }) => ({ cursor: [now, 'a'] })],
  [
    'uploadMedia',
    ANY_ACCOUNT,
    ({ photoBase64 }) => ({ purpose: 'return', full: photoBase64, thumbnail: photoBase64 }),
  ],
  ['removeMedia', OWNER, ({ returnPhotoUrl }) => ({ url: returnPhotoUrl })],
  ['applyForStore', ANY_ACCOUNT, () => ({ name: 'Ziwa', region: 'Mwanza', phone: '0754000999' })],
  ['joinEarningProgramme', ANY_ACCOUNT],
  ['getEarnerSummary', EARNER],
  ['openStoreThread', ANY_ACCOUNT, ({ seller }) => ({ storeId: seller.storeId })],
  [
    'sendMessage',
    THREAD_PARTICIPANT,
    ({ thread, product }) => ({
      threadId: thread.id,
      messageId: 'message1',
      text: 'Habari?',
      productId: product.id,
    }),
  ],
  ['markThreadRead', THREAD_PARTICIPANT, ({ thread }) => ({ threadId: thread.id, sequence: 3 })],
  [
    'setThreadBlocked',
    THREAD_PARTICIPANT,
    ({ thread }) => ({ threadId: thread.id, isBlocked: true }),
  ],
  [
    'submitReport',
    ANY_ACCOUNT,
    ({ product }) => ({ kind: 'listing', targetId: product.id, reason: 'scam' }),
  ],
  [
    'submitReport',
    overrideOutcomes(THREAD_PARTICIPANT, { seller: 'ownContentReport' }),
    ({ thread, message }) => ({
      kind: 'message',
      targetId: message.id,
      threadId: thread.id,
      reason: 'spam',
      note: 'Every day.',
    }),
  ],
];
