import { formatPhone, parsePhone } from '@fyeka/domain/phone';
import { findParseProblem } from '@fyeka/domain/validation';

import { useActionForm } from './useActionForm';

/** A form that submits `input`, adding its `payerPhone` field when the method is mobile money. */
export function usePaymentForm({ input, defaultPhone, action, onSuccess }) {
  const isMobile = input.paymentMethod === 'mobile';
  return useActionForm({
    defaultValues: { payerPhone: formatPhone(defaultPhone ?? '') },
    toInput: ({ payerPhone }) => (isMobile ? { ...input, payerPhone } : input),
    check: ({ payerPhone }) =>
      isMobile ? findParseProblem('payerPhone', parsePhone(payerPhone)) : null,
    action,
    onSuccess,
  });
}
