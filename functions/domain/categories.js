/** The categories of an empty shop. */
export const DEFAULT_CATEGORIES = [
  { id: 'electronics', name: 'Electronics', nameSw: 'Elektroniki', parentId: null },
  { id: 'fashion', name: 'Fashion', nameSw: 'Mitindo', parentId: null },
  { id: 'health-beauty', name: 'Health & Beauty', nameSw: 'Afya na Urembo', parentId: null },
  { id: 'kitchen-dining', name: 'Kitchen & Dining', nameSw: 'Jikoni na Mezani', parentId: null },
  { id: 'baby', name: 'Baby', nameSw: 'Watoto', parentId: null },
];

export function getCategoryName(category, language) {
  return language === 'sw' ? category.nameSw : category.name;
}
