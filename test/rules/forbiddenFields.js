import { ADDRESS_MAX_LENGTHS } from '@fyeka/domain/address';
import { MAX_CHOSEN_INTERESTS } from '@fyeka/domain/interests';
import { MAX_LINE_QTY } from '@fyeka/domain/limits';
import { DEFAULT_NOTIFICATION_SETTINGS } from '@fyeka/domain/profile';

const createOverlongField = (field) => ({ [field]: 'x'.repeat(ADDRESS_MAX_LENGTHS[field] + 1) });

/** By collection: fields that turn the owner's allowed write into a denied one. */
export const FORBIDDEN_FIELDS = {
  profiles: [
    { roles: ['shopper', 'admin'] },
    { claimedRoles: ['admin'] },
    { blocked: true },
    { storeId: 'anotherStore' },
    { phone: '+255754000999' },
    { email: 'other@example.com' },
    { name: 'Another name' },
    { referralCode: 'ABC234' },
    { referredBy: 'anotherProfile' },
    { createdAt: 0 },
    { unknownField: true },
    { language: 'fr' },
    { interests: 'fashion' },
    { interests: ['a/b'] },
    { interests: [{ id: 'fashion' }] },
    { interests: ['x'.repeat(2001)] },
    { interests: Array(MAX_CHOSEN_INTERESTS + 1).fill('fashion') },
    { notifications: null },
    { notifications: { orders: true } },
    { notifications: { ...DEFAULT_NOTIFICATION_SETTINGS, orders: 'yes' } },
    { notifications: { ...DEFAULT_NOTIFICATION_SETTINGS, unknownTopic: true } },
  ],
  inbox: [{ link: '/admin' }, { text: {} }, { unknownField: true }, { read: 'yes' }],
  savedItems: [
    { unknownField: true },
    { id: 'anotherProduct' },
    { categoryId: 'a/b' },
    { categoryId: null },
    { createdAt: 'today' },
  ],
  addresses: [
    { unknownField: true },
    { id: 'anotherAddress' },
    { profileId: 'anotherProfile' },
    createOverlongField('label'),
    createOverlongField('district'),
    createOverlongField('street'),
    { street: '' },
    { region: 7 },
    { phone: '0754000101' },
    { phone: '+255754000101 ext 2' },
    { isDefault: 'yes' },
  ],
  lines: [
    { unitPrice: 1 },
    { priceSource: 'slash' },
    { id: 'anotherLine' },
    { productId: 'a/b' },
    { variantId: 7 },
    { slashId: '' },
    { qty: 0 },
    { qty: 1.5 },
    { qty: '1' },
    { qty: MAX_LINE_QTY + 1 },
    { createdAt: null },
  ],
};
