import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useSavedProducts, useSetSaved } from '../../hooks/useSavedItems';
import ProductCard from '../products/ProductCard';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Column from '../ui/Column';
import EmptyState from '../ui/EmptyState';
import Header from '../ui/Header';
import Illustration from '../ui/Illustration';
import PagedList from '../ui/PagedList';
import Screen from '../ui/Screen';
import Text from '../ui/Text';

function RemoveButton({ item }) {
  const { t } = useTranslation();
  const action = useSetSaved(item);
  return (
    <Button
      variant="secondary"
      size="small"
      label={t('common.remove')}
      aria-label={`${t('common.remove')}: ${item.title ?? t('saved.unavailable')}`}
      loading={action.isPending}
      onPress={() => action.run(false)}
    />
  );
}

function SavedCard({ item }) {
  const { t } = useTranslation();
  // The key resets the pending state when the list recycles this card for another item.
  const footer = <RemoveButton key={item.id} item={item} />;
  if (!item.isUnavailable) return <ProductCard item={item} footer={footer} />;
  return (
    <Card grow footer={footer}>
      <Column flex gap="sm" align="center" justify="center">
        <Illustration name="generic" />
        <Text color="secondary" align="center">
          {t('saved.unavailable')}
        </Text>
      </Column>
    </Card>
  );
}

export default function SavedScreen() {
  const { t } = useTranslation();
  const savedProducts = useSavedProducts();
  return (
    <Screen
      scroll={false}
      width="wide"
      header={<Header title={t('saved.title')} fallbackHref="/profile" />}
    >
      <PagedList
        grid
        query={savedProducts}
        renderItem={({ item }) => <SavedCard item={item} />}
        empty={
          <EmptyState
            illustration="saved"
            title={t('saved.empty.title')}
            message={t('saved.empty.message')}
            actionLabel={t('home.browseAll')}
            onAction={() => router.dismissTo('/search')}
          />
        }
      />
    </Screen>
  );
}
