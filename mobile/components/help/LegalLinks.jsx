import { useTranslation } from 'react-i18next';

import { openLink } from '../../lib/openLink';
import Button from '../ui/Button';
import Row from '../ui/Row';

/** Links to the terms and the privacy notice, for those that `settings` has. */
export default function LegalLinks({ settings }) {
  const { t } = useTranslation();
  const names = ['termsUrl', 'privacyUrl'].filter((name) => settings[name]);
  if (names.length === 0) return null;
  return (
    <Row wrap justify="space-evenly">
      {names.map((name) => (
        <Button
          key={name}
          variant="link"
          size="small"
          label={t(`help.${name}`)}
          onPress={() => openLink(settings[name])}
        />
      ))}
    </Row>
  );
}
