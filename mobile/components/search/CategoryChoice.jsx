import { getCategoryName } from '@fyeka/domain/categories';
import { useTranslation } from 'react-i18next';

import Chip from '../ui/Chip';
import ChipRow from '../ui/ChipRow';

/** Chips that choose one of `categories`, after an "All" chip whose value is `allValue`. */
export default function CategoryChoice({ label, categories, allValue, value, onChange, wrap }) {
  const { t, i18n } = useTranslation();
  const options = [
    { id: allValue, name: t('search.filters.all') },
    ...categories.map((category) => ({
      id: category.id,
      name: getCategoryName(category, i18n.language),
    })),
  ];
  return (
    <ChipRow wrap={wrap} role="radiogroup" aria-label={label}>
      {options.map(({ id, name }) => (
        <Chip
          key={String(id)}
          role="radio"
          label={name}
          selected={id === value}
          onPress={() => onChange(id)}
        />
      ))}
    </ChipRow>
  );
}
