import { useTranslation } from 'react-i18next';

import { resolveMediaUrl } from '../../lib/mediaUrls';
import Column from '../ui/Column';
import ListItem from '../ui/ListItem';
import Picture from '../ui/Picture';
import Sheet from '../ui/Sheet';

/** Shows `url`, one of a field's `urls`, with the actions that apply to it. */
export default function PhotoSheet({ url, urls, canReorder, onMove, onRemove, onClose }) {
  const { t } = useTranslation();
  const index = urls.indexOf(url);
  const moves = [
    { name: 'makeCover', icon: 'star-outline', targetIndex: 0, isPossible: index > 0 },
    { name: 'moveEarlier', icon: 'arrow-back', targetIndex: index - 1, isPossible: index > 1 },
    {
      name: 'moveLater',
      icon: 'arrow-forward',
      targetIndex: index + 1,
      isPossible: index < urls.length - 1,
    },
  ].filter(({ isPossible }) => canReorder && isPossible);

  function movePhoto(targetIndex) {
    onMove(url, targetIndex);
    onClose();
  }

  function removePhoto() {
    onRemove(url);
    onClose();
  }

  return (
    <Sheet visible title={t('photos.title', { position: index + 1 })} onClose={onClose}>
      <Picture source={resolveMediaUrl(url)} aspectRatio={1.6} contentFit="contain" />
      <Column>
        {moves.map(({ name, icon, targetIndex }) => (
          <ListItem
            key={name}
            icon={icon}
            title={t(`photos.${name}`)}
            chevron={false}
            onPress={() => movePhoto(targetIndex)}
          />
        ))}
        <ListItem
          isDestructive
          icon="trash-outline"
          title={t('photos.remove')}
          onPress={removePhoto}
        />
      </Column>
    </Sheet>
  );
}
