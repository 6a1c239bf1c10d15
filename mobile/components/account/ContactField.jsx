import { useTranslation } from 'react-i18next';

import TextField from '../ui/form/TextField';

const INPUT_PROPS = {
  phone: { inputMode: 'tel', autoComplete: 'tel', placeholder: '0712 345 678' },
  email: { inputMode: 'email', autoComplete: 'email' },
  either: { inputMode: 'email', autoComplete: 'username', placeholder: '0712 345 678' },
};

/** The `contact` field of `form`. `kind` is `phone`, `email` or `either`. */
export default function ContactField({ form, kind }) {
  const { t } = useTranslation();
  return (
    <TextField
      control={form.control}
      name="contact"
      label={t(`account.contactLabel.${kind}`)}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="send"
      onSubmitEditing={form.submit}
      {...INPUT_PROPS[kind]}
    />
  );
}
