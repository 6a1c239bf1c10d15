import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../hooks/useAccount';
import { useRequireAccount } from '../../hooks/useRequireAccount';
import Button from '../ui/Button';
import IconButton from '../ui/IconButton';
import ReportSheet from './ReportSheet';

/** Opens the ReportSheet of a listing or a review. It is hidden from the account `authorId`. */
export default function ReportButton({ kind, targetId, authorId, excerpt, iconOnly }) {
  const { t } = useTranslation();
  const { uid } = useAccount();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = useRequireAccount(() => setIsSheetOpen(true));
  if (uid && uid === authorId) return null;

  const buttonProps = {
    icon: 'flag-outline',
    label: t(`reports.title.${kind}`),
    onPress: () => openSheet(),
  };
  return (
    <>
      {iconOnly ? (
        <IconButton color="secondary" {...buttonProps} />
      ) : (
        <Button variant="link" {...buttonProps} />
      )}
      {isSheetOpen && (
        <ReportSheet
          target={{ kind, targetId }}
          excerpt={excerpt}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
