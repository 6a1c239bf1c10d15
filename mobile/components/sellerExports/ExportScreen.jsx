import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useExportListings, useExportOrders } from '../../hooks/useSellerExports';
import OfflineNotice from '../app/OfflineNotice';
import Card from '../ui/Card';
import ChoiceField from '../ui/form/ChoiceField';
import Header from '../ui/Header';
import ListItem from '../ui/ListItem';
import Screen from '../ui/Screen';
import ExportButton from './ExportButton';

const FORMAT_OPTIONS = [
  { value: 'xlsx', label: 'Excel' },
  { value: 'csv', label: 'CSV' },
];
const DAY_COUNTS = [7, 30, 90];

export default function ExportScreen() {
  const { t } = useTranslation();
  const { control } = useForm({ defaultValues: { format: 'xlsx', dayCount: 30 } });
  const { format, dayCount } = useWatch({ control });
  const listingExport = useExportListings();
  const orderExport = useExportOrders();
  const periodOptions = [
    ...DAY_COUNTS.map((days) => ({ value: days, label: t('sellerExports.lastDays', { days }) })),
    { value: null, label: t('sellerExports.allTime') },
  ];

  return (
    <Screen
      width="form"
      header={<Header title={t('sellerExports.title')} fallbackHref="/seller/more" />}
    >
      <OfflineNotice />
      <Card>
        <ChoiceField
          control={control}
          name="format"
          label={t('sellerExports.format')}
          hint={t(`sellerExports.formatHint.${format}`)}
          options={FORMAT_OPTIONS}
        />
      </Card>
      <Card gap="md">
        <ListItem
          icon="pricetags-outline"
          title={t('sellerExports.listings.title')}
          subtitle={t('sellerExports.listings.hint')}
        />
        <ExportButton
          label={t('sellerExports.listings.action')}
          action={listingExport}
          input={{ format }}
        />
      </Card>
      <Card gap="md">
        <ListItem
          icon="cube-outline"
          tone="transit"
          title={t('sellerExports.orders.title')}
          subtitle={t('sellerExports.orders.hint')}
        />
        <ChoiceField
          control={control}
          name="dayCount"
          label={t('sellerExports.period')}
          options={periodOptions}
        />
        <ExportButton
          label={t('sellerExports.orders.action')}
          action={orderExport}
          input={{ format, dayCount }}
        />
      </Card>
    </Screen>
  );
}
