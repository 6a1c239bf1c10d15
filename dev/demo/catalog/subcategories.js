/** A demo product's `category` is one of these keys, or the id of a default category. */
export const DEMO_SUBCATEGORIES = {
  phones: { parentId: 'electronics', name: 'Phones', nameSw: 'Simu' },
  audio: { parentId: 'electronics', name: 'TV & Audio', nameSw: 'TV na Redio' },
  shoes: { parentId: 'fashion', name: 'Shoes', nameSw: 'Viatu' },
  bags: { parentId: 'fashion', name: 'Bags', nameSw: 'Mikoba' },
  cookware: { parentId: 'kitchen-dining', name: 'Cookware', nameSw: 'Vyombo vya kupikia' },
  groceries: { parentId: 'kitchen-dining', name: 'Groceries', nameSw: 'Vyakula' },
};
