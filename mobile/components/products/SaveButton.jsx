import { useTranslation } from 'react-i18next';

import { useRequireAccount } from '../../hooks/useRequireAccount';
import { useIsSaved, useSetSaved } from '../../hooks/useSavedItems';
import IconButton from '../ui/IconButton';

export default function SaveButton({ productId, categoryId, variant = 'floating' }) {
  const { t } = useTranslation();
  const isStored = useIsSaved(productId);
  const action = useSetSaved({ id: productId, categoryId });
  const setSaved = useRequireAccount(action.run);
  const isSaved = action.isPending ? action.variables : isStored;

  return (
    <IconButton
      icon={isSaved ? 'heart' : 'heart-outline'}
      color={isSaved ? 'danger' : undefined}
      label={isSaved ? t('saved.remove') : t('saved.add')}
      variant={variant}
      onPress={() => setSaved(!isSaved)}
    />
  );
}
