import { findPriceRangeProblem, SEARCH_MODES } from '@fyeka/domain/search';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../lib/errors';
import MoneyField from '../shop/MoneyField';
import Button from '../ui/Button';
import ChoiceField from '../ui/form/ChoiceField';
import Row from '../ui/Row';
import Sheet from '../ui/Sheet';
import CategoryFilterField from './CategoryFilterField';

const EMPTY_VALUES = {
  categoryId: null,
  minPrice: null,
  maxPrice: null,
  minRating: null,
  mode: null,
};
const MIN_RATINGS = [4.5, 4, 3];

export default function FilterSheet({ filters, showsCategory, onApply, onClose }) {
  const { t } = useTranslation();
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { ...EMPTY_VALUES, ...filters },
  });
  const { dirtyFields } = formState;
  const allOption = { value: null, label: t('search.filters.all') };
  const ratingOptions = MIN_RATINGS.map((stars) => ({
    value: stars,
    label: t('search.filters.minRating', { stars }),
    icon: 'star',
  }));
  const modeOptions = SEARCH_MODES.map((value) => ({ value, label: t(`search.mode.${value}`) }));

  function applyValues(values) {
    const problem = findPriceRangeProblem(values);
    if (problem)
      setError(problem.field, { message: getErrorMessage(problem) }, { shouldFocus: true });
    else onApply(Object.fromEntries(Object.entries(values).filter(([, value]) => value !== null)));
  }

  return (
    <Sheet
      visible
      title={t('search.filters.title')}
      onClose={onClose}
      isDirty={dirtyFields.minPrice || dirtyFields.maxPrice}
      footer={
        <Row align="stretch">
          <Button
            flex
            variant="secondary"
            label={t('search.filters.clear')}
            onPress={() => onApply({})}
          />
          <Button flex label={t('search.filters.apply')} onPress={handleSubmit(applyValues)} />
        </Row>
      }
    >
      {showsCategory && <CategoryFilterField control={control} name="categoryId" />}
      <Row align="flex-start" gap="md">
        <MoneyField
          flex
          optional
          control={control}
          name="minPrice"
          label={t('search.filters.minPrice')}
        />
        <MoneyField
          flex
          optional
          control={control}
          name="maxPrice"
          label={t('search.filters.maxPrice')}
        />
      </Row>
      <ChoiceField
        control={control}
        name="minRating"
        label={t('search.filters.rating')}
        options={[allOption, ...ratingOptions]}
      />
      <ChoiceField
        control={control}
        name="mode"
        label={t('search.filters.mode')}
        options={[allOption, ...modeOptions]}
      />
    </Sheet>
  );
}
