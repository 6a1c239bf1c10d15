import { useTranslation } from 'react-i18next';
import DetailSkeleton from './DetailSkeleton';
import EmptyState from './EmptyState';
import ErrorState from './ErrorState';
import OfflineState from './OfflineState';

/**
 * Renders the state of a TanStack `query`. Cached data takes priority over a failed or paused refetch.
 * `empty` is shown for `null` or `[]`. Without it, `null` is "not found" and `[]` goes to `children`.
 */
export default function QueryView({ query, skeleton = <DetailSkeleton />, empty, children }) {
  const { t } = useTranslation();
  // Firestore denies a read of a private document that is missing or is another account's.
  const isDenied = query.data === undefined && query.error?.reason === 'forbidden';
  const data = isDenied && empty === undefined ? null : query.data;

  if (data === undefined) {
    if (query.fetchStatus === 'paused') return <OfflineState />;
    if (query.isError) return <ErrorState onRetry={query.refetch} />;
    return skeleton;
  }
  if (empty !== undefined && (data === null || data.length === 0)) return empty;
  if (data === null) {
    return (
      <EmptyState
        illustration="search"
        title={t('ui.notFound.title')}
        message={t('ui.notFound.message')}
      />
    );
  }
  return children(data);
}
