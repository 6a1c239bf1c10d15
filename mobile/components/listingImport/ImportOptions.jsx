import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import CategoryField from '../categories/CategoryField';
import Card from '../ui/Card';
import SelectField from '../ui/form/SelectField';
import SwitchRow from '../ui/form/SwitchRow';
import ListItem from '../ui/ListItem';
import ColumnsSheet from './ColumnsSheet';

/** Calls `onChange` with the changed options of `request`. */
export default function ImportOptions({ request, layout, disabled, onChange }) {
  const { t } = useTranslation();
  const [isMatching, setIsMatching] = useState(false);
  const { control } = useForm({
    values: { categoryId: request.categoryId ?? null, sheetName: layout.sheetName },
  });
  const sheetOptions = [layout.sheetName, ...layout.ignoredSheets].map((name) => ({
    value: name,
    label: name,
  }));

  function applyColumns(columns) {
    setIsMatching(false);
    onChange({ columns, sheetName: layout.sheetName });
  }

  return (
    <Card gap="md">
      {layout.ignoredSheets.length > 0 && (
        <SelectField
          control={control}
          name="sheetName"
          label={t('listingImport.options.sheet')}
          options={sheetOptions}
          disabled={disabled}
          onChange={(sheetName) => onChange({ sheetName, columns: {} })}
        />
      )}
      <ListItem
        icon="grid-outline"
        title={t('listingImport.columns.title')}
        subtitle={t('listingImport.columns.summary', {
          usedCount: Object.keys(layout.columns).length,
          totalCount: layout.headings.length,
        })}
        disabled={disabled}
        onPress={() => setIsMatching(true)}
      />
      <CategoryField
        control={control}
        name="categoryId"
        label={t('listingImport.options.category')}
        hint={t('listingImport.options.categoryHint')}
        disabled={disabled}
        onChange={(categoryId) => onChange({ categoryId })}
      />
      {'stock' in layout.columns && (
        <SwitchRow
          label={t('listingImport.options.updateStock')}
          hint={t('listingImport.options.updateStockHint')}
          value={Boolean(request.updateStock)}
          disabled={disabled}
          onChange={(updateStock) => onChange({ updateStock })}
        />
      )}
      {isMatching && (
        <ColumnsSheet layout={layout} onApply={applyColumns} onClose={() => setIsMatching(false)} />
      )}
    </Card>
  );
}
