import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import Button from '../ui/Button';
import Checkbox from '../ui/form/Checkbox';

export default function SelectionBar({
  selectableCount,
  selectedCount,
  isLoading,
  onToggleAll,
  onShip,
}) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <>
      <Checkbox
        label={t('fulfilment.select.all', { total: selectableCount })}
        value={selectedCount > 0 && selectedCount === selectableCount}
        disabled={isLoading}
        onChange={onToggleAll}
      />
      <Button
        label={t('fulfilment.select.ship', { total: selectedCount })}
        disabled={selectedCount === 0 || !isOnline}
        onPress={onShip}
      />
    </>
  );
}
