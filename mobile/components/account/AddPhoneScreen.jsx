import { parsePhone } from '@fyeka/domain/phone';
import { findParseProblem } from '@fyeka/domain/validation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../hooks/useAccount';
import { useAddPhone, useRequestCode } from '../../hooks/useAccountActions';
import { useActionForm } from '../../hooks/useActionForm';
import { useShopConfig } from '../../hooks/useShopConfig';
import { findAddPhoneChallenge, setAddPhoneChallenge } from '../../store/signInStore';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Header from '../ui/Header';
import { navigateBack } from '../ui/navigateBack';
import Notice from '../ui/Notice';
import QueryView from '../ui/QueryView';
import Screen from '../ui/Screen';
import { showToast } from '../ui/showToast';
import Text from '../ui/Text';
import CodeForm from './CodeForm';
import ContactField from './ContactField';

export default function AddPhoneScreen() {
  const { t } = useTranslation();
  const { profile } = useAccount();
  const shopConfig = useShopConfig();
  const [challenge, setChallenge] = useState(findAddPhoneChallenge);
  const addPhone = useAddPhone();
  const form = useActionForm({
    defaultValues: { contact: '' },
    check: ({ contact }) => findParseProblem('contact', parsePhone(contact)),
    action: useRequestCode(),
    onSuccess: replaceChallenge,
  });

  function replaceChallenge(newChallenge) {
    setChallenge(newChallenge);
    setAddPhoneChallenge(newChallenge);
  }

  function handleAdded() {
    setAddPhoneChallenge(null);
    showToast(t('account.addPhone.added'));
    navigateBack('/profile');
  }

  function renderStep({ signInMethods }) {
    if (challenge) {
      return (
        <Card gap="md">
          <Text color="secondary">{t('account.code.message', { contact: challenge.contact })}</Text>
          <CodeForm
            challenge={challenge}
            action={addPhone}
            onSuccess={handleAdded}
            onResent={replaceChallenge}
          />
          <Button
            variant="link"
            label={t('account.addPhone.changeNumber')}
            onPress={() => replaceChallenge(null)}
          />
        </Card>
      );
    }
    if (profile.phone) {
      const message = t('account.addPhone.existing', { phone: profile.phone });
      return <Notice tone="success" icon="checkmark-circle" message={message} />;
    }
    if (!signInMethods.includes('phone')) {
      return (
        <Notice tone="waiting" icon="alert-circle" message={t('account.addPhone.unavailable')} />
      );
    }
    return (
      <Card gap="md">
        <Text color="secondary">{t('account.addPhone.benefit')}</Text>
        <ContactField form={form} kind="phone" />
        <Button label={t('account.sendCode')} loading={form.isSubmitting} onPress={form.submit} />
      </Card>
    );
  }

  return (
    <Screen
      width="form"
      header={<Header title={t('account.addPhone.title')} fallbackHref="/profile" />}
    >
      <QueryView query={shopConfig}>{renderStep}</QueryView>
    </Screen>
  );
}
