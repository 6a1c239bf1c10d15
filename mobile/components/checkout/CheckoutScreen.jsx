import { router, useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useCheckout } from '../../hooks/useCheckout';
import { usePaymentForm } from '../../hooks/usePaymentForm';
import { usePlaceOrder } from '../../hooks/usePlaceOrder';
import VoucherCard from '../cart/VoucherCard';
import EmptyState from '../ui/EmptyState';
import Header from '../ui/Header';
import ListSkeleton from '../ui/ListSkeleton';
import Screen from '../ui/Screen';
import SectionHeader from '../ui/SectionHeader';
import CheckoutFooter from './CheckoutFooter';
import { confirmNewTotal } from './confirmNewTotal';
import DeliveryAddress from './DeliveryAddress';
import OrderSummary from './OrderSummary';
import PaymentMethods from './PaymentMethods';

function buildOrder({ delivery, cartVoucher, pricing: { quote }, payment }) {
  return {
    lines: quote.lines.map(({ productId, variantId, slashId, qty }) => ({
      productId,
      variantId,
      slashId,
      qty,
    })),
    addressId: delivery.address?.id,
    paymentMethod: payment.method,
    expectedTotal: quote.total,
    voucherCode: quote.discount > 0 ? cartVoucher.code : null,
  };
}

export default function CheckoutScreen({ isFromCart }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const checkout = useCheckout({ isFromCart });
  const { lines, delivery, cartVoucher, pricing, payment } = checkout;

  function openPayment(orderId) {
    if (!orderId) return;
    // The shopper may have left this screen while the order was being placed.
    if (navigation.isFocused()) router.replace(`/payment/${orderId}`);
    else router.push(`/payment/${orderId}`);
  }

  const form = usePaymentForm({
    input: buildOrder(checkout),
    defaultPhone: payment.payerPhone,
    action: usePlaceOrder({
      isFromCart,
      confirmNewTotal: (serverQuote) => confirmNewTotal(pricing, serverQuote),
    }),
    onSuccess: openPayment,
  });

  const header = <Header title={t('checkout.title')} fallbackHref="/cart" />;
  if (lines.length === 0) {
    return (
      <Screen header={header}>
        {/* A placed order empties the lines just before the payment screen opens. */}
        {!form.isSubmitting && (
          <EmptyState
            illustration="cart"
            title={t('checkout.empty.title')}
            message={t('checkout.empty.message')}
            actionLabel={t('cart.empty.action')}
            onAction={() => router.dismissTo('/')}
          />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      width="form"
      header={header}
      footer={<CheckoutFooter checkout={checkout} form={form} />}
      onRefresh={checkout.refetch}
    >
      <DeliveryAddress delivery={delivery} />
      <SectionHeader title={t('checkout.payWith')} />
      {payment.query.isLoading ? (
        <ListSkeleton rowCount={3} />
      ) : (
        <PaymentMethods
          options={payment.options}
          selectedMethod={payment.method}
          onSelect={payment.selectMethod}
          control={form.control}
        />
      )}
      <VoucherCard cartVoucher={cartVoucher} quote={pricing.quote} />
      {pricing.unpricedLines.length > 0 ? (
        <ListSkeleton rowCount={2} />
      ) : (
        <OrderSummary pricing={pricing} onChangeLineQty={checkout.setLineQty} />
      )}
    </Screen>
  );
}
