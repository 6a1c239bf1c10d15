import { getCategoryName } from '@fyeka/domain/categories';
import { sortByRanking } from '@fyeka/domain/interests';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { SPACE } from '../../constants/theme';
import Picture from '../ui/Picture';
import ScrollRow from '../ui/ScrollRow';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

const TILE_WIDTH = 68;
const PICTURE_SIZE = 58;

/** Shows the top-level categories, those of `rankedIds` first. */
export default function CategoryTiles({ categories, rankedIds }) {
  const { t, i18n } = useTranslation();
  const width = TILE_WIDTH * Math.max(1, useWindowDimensions().fontScale);
  const tiles = categories
    .filter(({ parentId }) => parentId === null)
    .map((category) => ({
      id: category.id,
      name: getCategoryName(category, i18n.language),
    }));

  return (
    <ScrollRow gap="xs" role="group" aria-label={t('home.categories')}>
      {sortByRanking(tiles, rankedIds).map(({ id, name }) => (
        <Touchable
          key={id}
          label={name}
          onPress={() => router.push(`/category/${id}`)}
          style={[styles.tile, { width }]}
        >
          <Picture fallback={id} size={PICTURE_SIZE} radius="card" />
          <Text variant="captionStrong" align="center" numberOfLines={2}>
            {name}
          </Text>
        </Touchable>
      ))}
    </ScrollRow>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', gap: SPACE.xs },
});
