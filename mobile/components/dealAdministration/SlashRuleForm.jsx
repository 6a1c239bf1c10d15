import {
  estimateRuleCost,
  findRuleProductProblem,
  findSlashRuleProblems,
} from '@fyeka/domain/slashRule';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useActionForm } from '../../hooks/useActionForm';
import { useDocument } from '../../hooks/useDocument';
import { useSaveSlashRule } from '../../hooks/useSlashRules';
import OfflineNotice from '../app/OfflineNotice';
import ProductPickerField from '../products/ProductPickerField';
import MoneyField from '../shop/MoneyField';
import QuantityField from '../shop/QuantityField';
import Button from '../ui/Button';
import Card from '../ui/Card';
import { navigateBack } from '../ui/navigateBack';
import Notice from '../ui/Notice';
import Screen from '../ui/Screen';
import { showToast } from '../ui/showToast';
import { useDiscardGuard } from '../ui/useDiscardGuard';
import RuleCostCard from './RuleCostCard';

function getDefaultValues(rule) {
  const { productId = null, floorPrice = null, helpersNeeded = 4, quota = null } = rule ?? {};
  return { productId, floorPrice, helpersNeeded, quota };
}

/** Edits `initialRule`, or creates a rule if it is missing. */
export default function SlashRuleForm({ initialRule, header }) {
  const { t } = useTranslation();
  const form = useActionForm({
    defaultValues: getDefaultValues(initialRule),
    check: findSlashRuleProblems,
    action: useSaveSlashRule(),
    onSuccess: handleSaved,
  });
  const { control } = form;
  const disableGuard = useDiscardGuard(form.formState.isDirty);
  const values = useWatch({ control });
  const product = useDocument('products', values.productId, { staleTime: 0 }).data;
  const storedRule = useDocument('slashRules', values.productId).data;

  const rule = { ...values, quotaUsed: storedRule?.quotaUsed ?? 0 };
  const isValid =
    product && findSlashRuleProblems(rule).length === 0 && !findRuleProductProblem(product, rule);

  function handleSaved() {
    disableGuard();
    showToast(t('slashRules.saved'));
    navigateBack('/admin/deals?type=slashRules');
  }

  return (
    <Screen
      width="form"
      header={header}
      footer={
        <Button label={t('slashRules.save')} loading={form.isSubmitting} onPress={form.submit} />
      }
    >
      <OfflineNotice />
      <Card gap="md">
        <ProductPickerField control={control} name="productId" label={t('slashRules.product')} />
        {storedRule && <Notice icon="information-circle" message={t('slashRules.replaces')} />}
        <MoneyField
          control={control}
          name="floorPrice"
          label={t('slashRules.floorPrice')}
          hint={t('slashRules.floorPriceHint')}
        />
        <QuantityField
          control={control}
          name="helpersNeeded"
          label={t('slashRules.helpersNeeded')}
        />
        <QuantityField
          control={control}
          name="quota"
          label={t('slashRules.quota')}
          hint={t('slashRules.quotaHint')}
        />
      </Card>
      {product && (
        <RuleCostCard
          product={product}
          quotaUsed={rule.quotaUsed}
          cost={isValid ? estimateRuleCost(product, rule) : null}
        />
      )}
    </Screen>
  );
}
