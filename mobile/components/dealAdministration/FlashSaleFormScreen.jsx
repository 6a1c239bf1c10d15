import {
  findFlashSaleProblems,
  findSaleProductProblem,
  getMaxSaleCost,
  SUGGESTED_LIMIT_PER_BUYER,
} from '@fyeka/domain/flashSales';
import { useTranslation } from 'react-i18next';

import { useDocument } from '../../hooks/useDocument';
import { useSaveFlashSale } from '../../hooks/useOperatorDeals';
import ProductPickerField from '../products/ProductPickerField';
import MoneyField from '../shop/MoneyField';
import QuantityField from '../shop/QuantityField';
import Card from '../ui/Card';
import Header from '../ui/Header';
import Notice from '../ui/Notice';
import Screen from '../ui/Screen';
import DealFormFooter from './DealFormFooter';
import ProductPrices from './ProductPrices';
import ScheduleFields from './ScheduleFields';
import { useDealForm } from './useDealForm';

const DEFAULT_TERMS = {
  productId: null,
  salePrice: null,
  qtyLimit: null,
  limitPerBuyer: SUGGESTED_LIMIT_PER_BUYER,
};

/** Offers the limit per buyer that keeps a sale out of reach of a cheaper tier. */
function LimitOffer({ form, problem: { maxLimitPerBuyer: limit } }) {
  const { t } = useTranslation();

  function applyLimit() {
    form.setValue('limitPerBuyer', limit, { shouldDirty: true });
    form.clearErrors('salePrice');
  }

  return (
    <Notice
      tone="waiting"
      message={t('dealAdmin.flashSales.limitOffer', { limit })}
      actionLabel={t('dealAdmin.flashSales.applyLimit', { limit })}
      onAction={applyLimit}
    />
  );
}

export default function FlashSaleFormScreen() {
  const { t } = useTranslation();
  const { form, deal: sale } = useDealForm({
    type: 'flashSales',
    action: useSaveFlashSale(),
    defaultTerms: DEFAULT_TERMS,
    check: findFlashSaleProblems,
  });
  const { control } = form;
  const { data: product } = useDocument('products', sale.productId);
  const isComplete = Boolean(product) && findFlashSaleProblems(sale).length === 0;
  const problem = isComplete ? findSaleProductProblem(product, sale) : null;

  return (
    <Screen
      width="form"
      header={<Header title={t('dealAdmin.flashSales.create')} fallbackHref="/admin/deals" />}
      footer={
        <DealFormFooter
          form={form}
          schedule={sale}
          windowCost={isComplete && !problem ? getMaxSaleCost(product, sale) : undefined}
          label={t('dealAdmin.flashSales.save')}
        />
      }
    >
      <Card gap="md">
        <ProductPickerField
          control={control}
          name="productId"
          label={t('dealAdmin.flashSales.product')}
          rules={{ required: t('errors.required') }}
        />
        {product && <ProductPrices product={product} />}
        <MoneyField
          control={control}
          name="salePrice"
          label={t('dealAdmin.flashSales.salePrice')}
          hint={t('dealAdmin.flashSales.salePriceHint')}
        />
        <QuantityField
          control={control}
          name="qtyLimit"
          label={t('dealAdmin.flashSales.qtyLimit')}
        />
        <QuantityField
          optional
          control={control}
          name="limitPerBuyer"
          label={t('dealAdmin.flashSales.limitPerBuyer')}
          hint={t('dealAdmin.noLimitHint')}
        />
        {problem?.reason === 'saleAboveTier' && <LimitOffer form={form} problem={problem} />}
      </Card>
      <ScheduleFields form={form} />
    </Screen>
  );
}
