import { getCategoryName } from '@fyeka/domain/categories';
import { formatMoney, formatNumber } from '@fyeka/domain/money';
import { t } from 'i18next';

import { i18n } from '../../lib/i18n';
import { joinDetails } from '../../lib/joinDetails';
import { getFieldLabel } from './problemText';

function formatCategory(categoryId, categories) {
  const category = categories.find(({ id }) => id === categoryId);
  return category ? getCategoryName(category, i18n.language) : '';
}

const VALUE_FORMATTERS = {
  categoryId: formatCategory,
  unit: (unit) => t(`units.name.${unit}`),
  retailPrice: formatMoney,
  stock: formatNumber,
  wholesaleOnly: (isWholesaleOnly) => t(`listingImport.values.${isWholesaleOnly ? 'yes' : 'no'}`),
  wholesaleTiers: (tiers) => tiers.map((tier) => t('listingImport.values.tier', tier)).join(', '),
  variants: (variants) =>
    variants.map(({ name, stock }) => `${name} (${formatNumber(stock)})`).join(', '),
};

export function describeCreation(listing, categories) {
  const message = joinDetails([
    listing.sku,
    t('cart.unitPriceByUnit', {
      price: listing.retailPrice,
      unit: t(`units.name.${listing.unit}`),
    }),
    VALUE_FORMATTERS.wholesaleTiers(listing.wholesaleTiers),
    t('listings.stock.count', { stock: listing.stock }),
    listing.variantNames.join(', '),
    formatCategory(listing.categoryId, categories),
  ]);
  return { title: listing.title, message };
}

function describeChange({ field, from, to }, categories) {
  const formatValue = (value) =>
    (VALUE_FORMATTERS[field]?.(value, categories) ?? value) || t('listingImport.values.none');
  const label = getFieldLabel(field === 'categoryId' ? 'category' : field);
  return `${label}: ${formatValue(from)} → ${formatValue(to)}`;
}

export function describeUpdate({ title, changes }, categories) {
  return { title, message: changes.map((change) => describeChange(change, categories)).join('\n') };
}
