import { findLiveFlashWindow, getMinimumQty, getStartingPrice } from '@fyeka/domain/pricing';
import { roundRating } from '@fyeka/domain/productCard';
import { getAvailableStock } from '@fyeka/domain/stock';
import { createTermText } from './terms.js';

/** Returns what search filters and sorts `product` by. Raise SNAPSHOT_FORMAT after changing it. */
export function createEntry(product) {
  return {
    id: product.id,
    termText: createTermText(product.title),
    storeId: product.storeId,
    categoryId: product.categoryId,
    retailPrice: product.retailPrice,
    wholesaleTiers: product.wholesaleTiers.slice(0, 1),
    wholesaleOnly: product.wholesaleOnly,
    flashWindows: product.flashWindows,
    inStock: getAvailableStock(product) >= getMinimumQty(product),
    // Logarithmic, so that a sale seldom moves a product while a shopper is paging.
    popularity: Math.floor(Math.log2(product.soldCount + 1)),
    rating: roundRating(product.ratingAvg),
    ratingCount: product.ratingCount,
    createdAt: product.createdAt,
  };
}

/** The in-memory copy of the active products, the stores and the categories. */
export class SearchCatalog {
  entries = new Map();
  stores = new Map();
  categories = [];
  /** The Firestore time, in milliseconds, up to which changes have been applied. */
  syncedAt = 0;
  /** The TextIndex of `entries`. The first text search builds it. */
  textIndex = null;
  #flashProductIds = new Set();
  #salesByProductId = new Map();

  setEntry(entry) {
    const previousEntry = this.entries.get(entry.id);
    if (previousEntry?.termText !== entry.termText) {
      if (previousEntry) this.textIndex?.removeEntry(previousEntry);
      this.textIndex?.addEntry(entry);
    }
    this.entries.set(entry.id, entry);
    // Every change to a sale, a purchase included, also writes its product.
    this.#clearSale(entry.id);
    if (entry.flashWindows.length > 0) this.#flashProductIds.add(entry.id);
  }

  removeEntry(productId) {
    const entry = this.entries.get(productId);
    if (entry) this.textIndex?.removeEntry(entry);
    this.entries.delete(productId);
    this.#clearSale(productId);
  }

  setStore({ id, name, brand, status }) {
    this.stores.set(id, { id, name, brand, status });
  }

  setSale(sale) {
    this.#salesByProductId.set(sale.productId, sale);
  }

  /** Returns the ids of the sales that are live at `now` and have yet to be passed to `setSale`. */
  listMissingSaleIds(now) {
    return [...this.#flashProductIds].flatMap((productId) => {
      const saleId = findLiveFlashWindow(this.entries.get(productId), now)?.id;
      return saleId && saleId !== this.#salesByProductId.get(productId)?.id ? [saleId] : [];
    });
  }

  /** `product` is a product document or an entry. */
  findLiveSale(product, now) {
    const saleId = findLiveFlashWindow(product, now)?.id;
    if (!saleId) return null;
    const sale = this.#salesByProductId.get(product.id);
    return sale?.id === saleId ? sale : null;
  }

  getPrice(entry, now) {
    return getStartingPrice(entry, this.findLiveSale(entry, now)).unitPrice;
  }

  #clearSale(productId) {
    this.#flashProductIds.delete(productId);
    this.#salesByProductId.delete(productId);
  }
}
