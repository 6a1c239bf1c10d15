import { IMPORT_FIELDS } from '@fyeka/domain/listingImport';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Button from '../ui/Button';
import SelectField from '../ui/form/SelectField';
import Sheet from '../ui/Sheet';
import { getFieldLabel } from './problemText';

const UNUSED = 'unused';

/** Asks which field each of the file's columns holds. `onApply` gets the heading, or null, of every field. */
export default function ColumnsSheet({ layout: { headings, columns }, onApply, onClose }) {
  const { t } = useTranslation();
  const findField = ({ heading }) =>
    IMPORT_FIELDS.find((field) => columns[field] === heading) ?? UNUSED;
  const { control, formState, getValues, setValue } = useForm({
    defaultValues: { fields: headings.map(findField) },
  });
  const options = [
    { value: UNUSED, label: t('listingImport.columns.unused') },
    ...IMPORT_FIELDS.map((field) => ({ value: field, label: getFieldLabel(field) })),
  ];

  function clearOtherColumns(field, chosenIndex) {
    getValues('fields').forEach((otherField, index) => {
      if (index !== chosenIndex && otherField === field) setValue(`fields.${index}`, UNUSED);
    });
  }

  function applyColumns() {
    const fields = getValues('fields');
    const getHeading = (field) => headings[fields.indexOf(field)]?.heading ?? null;
    onApply(Object.fromEntries(IMPORT_FIELDS.map((field) => [field, getHeading(field)])));
  }

  return (
    <Sheet
      visible
      title={t('listingImport.columns.title')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('listingImport.columns.apply')} onPress={applyColumns} />}
    >
      {headings.map(({ heading, sample }, index) => (
        <SelectField
          key={heading}
          control={control}
          name={`fields.${index}`}
          label={heading}
          hint={sample ? t('listingImport.columns.sample', { sample }) : undefined}
          options={options}
          searchable={false}
          onChange={(field) => clearOtherColumns(field, index)}
        />
      ))}
    </Sheet>
  );
}
