import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import Button from './Button';
import Notice from './Notice';

export default function PagedListFooter({ query }) {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  if (query.fetchStatus === 'paused') {
    return (
      <Notice
        tone="neutral"
        icon="cloud-offline-outline"
        message={t('ui.nextPage.offline')}
        style={styles.footer}
      />
    );
  }
  if (query.isFetchNextPageError && !query.isFetching) {
    return (
      <Notice
        tone="danger"
        message={t('ui.nextPage.error')}
        actionLabel={t('common.retry')}
        onAction={query.fetchNextPage}
        style={styles.footer}
      />
    );
  }
  // The button covers an end of list that was reached during a refetch.
  return (
    <Button
      variant="link"
      label={t('ui.nextPage.load')}
      loading={query.isFetching}
      onPress={query.fetchNextPage}
    />
  );
}

const styles = StyleSheet.create({
  footer: { marginVertical: SPACE.md, marginHorizontal: SPACE.sm },
});
