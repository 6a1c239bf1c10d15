import { buildCategoryTree } from '@fyeka/domain/categories';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SIZES } from '../../constants/theme';
import { useCategories } from '../../hooks/useCategories';
import OfflineNotice from '../app/OfflineNotice';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Header from '../ui/Header';
import ListSkeleton from '../ui/ListSkeleton';
import Picture from '../ui/Picture';
import QueryView from '../ui/QueryView';
import Row from '../ui/Row';
import Screen from '../ui/Screen';
import Text from '../ui/Text';
import InterestChips from './InterestChips';

function CategoryCard({ root }) {
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <Picture fallback={root.id} size={SIZES.touch} />
        <Column flex>
          <InterestChips categories={[root, ...root.subcategories]} />
        </Column>
      </Row>
    </Card>
  );
}

export default function InterestsScreen() {
  const { t } = useTranslation();
  const query = useCategories();
  return (
    <Screen
      header={<Header title={t('interests.title')} fallbackHref="/profile" />}
      footer={<Button label={t('interests.seePicks')} onPress={() => router.dismissTo('/')} />}
      onRefresh={query.refetch}
    >
      <Text variant="heading">{t('interests.question')}</Text>
      <Text color="secondary">{t('interests.explanation')}</Text>
      <OfflineNotice />
      <QueryView query={query} skeleton={<ListSkeleton />}>
        {(categories) =>
          buildCategoryTree(categories).map((root) => <CategoryCard key={root.id} root={root} />)
        }
      </QueryView>
    </Screen>
  );
}
