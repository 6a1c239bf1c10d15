import { MAX_REFERENCE_LENGTH } from '@fyeka/domain/limits';
import { findTextProblem } from '@fyeka/domain/validation';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACE } from '../../constants/theme';
import { useActionForm } from '../../hooks/useActionForm';
import { useCartActions } from '../../hooks/useCart';
import { useApplyVoucher } from '../../hooks/useCartVoucher';
import { useRequireAccount } from '../../hooks/useRequireAccount';
import { getErrorMessage } from '../../lib/errors';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Column from '../ui/Column';
import CodeTextField from '../ui/form/CodeTextField';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Text from '../ui/Text';

function VoucherForm({ subtotal }) {
  const { t } = useTranslation();
  const form = useActionForm({
    defaultValues: { voucherCode: '' },
    check: ({ voucherCode }) =>
      findTextProblem('voucherCode', voucherCode, { maxLength: MAX_REFERENCE_LENGTH }),
    action: useApplyVoucher(subtotal),
    fallbackField: 'voucherCode',
  });
  const submitCode = useRequireAccount(form.submit);

  return (
    <CodeTextField
      control={form.control}
      name="voucherCode"
      label={t('cart.voucher.label')}
      icon="ticket-outline"
      enterKeyHint="done"
      onSubmitEditing={submitCode}
      action={
        <Button
          variant="link"
          label={t('cart.voucher.apply')}
          loading={form.isSubmitting}
          style={styles.apply}
          onPress={submitCode}
        />
      }
    />
  );
}

function AppliedVoucher({ code, isChecked, problem }) {
  const { t } = useTranslation();
  const { applyVoucherCode } = useCartActions();
  const isApplied = isChecked && !problem;
  return (
    <Row gap="md">
      <Icon name="ticket" color={isApplied ? 'success' : 'secondary'} />
      <Column flex aria-live="polite">
        <Text variant="bodyStrong">{isApplied ? t('cart.voucher.applied', { code }) : code}</Text>
        {!isApplied && (
          <Text variant="caption" color={problem ? 'waiting' : 'secondary'}>
            {problem ? getErrorMessage(problem) : t('cart.voucher.unchecked')}
          </Text>
        )}
      </Column>
      <Button
        variant="link"
        label={t('common.remove')}
        aria-label={t('cart.removeLine', { name: code })}
        onPress={() => applyVoucherCode(null)}
      />
    </Row>
  );
}

/** `cartVoucher` is the result of `useCartVoucher`. */
export default function VoucherCard({ cartVoucher, quote }) {
  const { code, voucher, problem } = cartVoucher;
  return (
    <Card>
      {code ? (
        <AppliedVoucher
          code={code}
          isChecked={Boolean(voucher)}
          problem={problem ?? quote.voucherProblem}
        />
      ) : (
        <VoucherForm subtotal={quote.subtotal} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  apply: { paddingHorizontal: SPACE.md },
});
