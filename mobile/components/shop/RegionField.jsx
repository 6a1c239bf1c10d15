import { REGIONS } from '@fyeka/domain/regions';
import { useTranslation } from 'react-i18next';
import SelectField from '../ui/form/SelectField';

const REGION_OPTIONS = REGIONS.map((region) => ({ value: region, label: region }));

/** Picks one of Tanzania's regions. Props are those of SelectField. */
export default function RegionField(props) {
  const { t } = useTranslation();
  return <SelectField label={t('fields.region')} options={REGION_OPTIONS} {...props} />;
}
