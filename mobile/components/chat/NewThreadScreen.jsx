import { Redirect } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useThreadLookup } from '../../hooks/useChat';
import { getErrorMessage } from '../../lib/errors';
import ErrorState from '../ui/ErrorState';
import Header from '../ui/Header';
import ListSkeleton from '../ui/ListSkeleton';
import QueryView from '../ui/QueryView';
import Screen from '../ui/Screen';

/** Redirects to the thread with the store `storeId`, or with the buyer of `parcelId`. */
export default function NewThreadScreen({ storeId, parcelId, productId }) {
  const { t } = useTranslation();
  const query = useThreadLookup({ storeId, parcelId });
  const productQueryString = productId ? `?productId=${encodeURIComponent(productId)}` : '';

  return (
    <Screen header={<Header title={t('chat.title')} fallbackHref="/chat" />}>
      {query.isError ? (
        <ErrorState message={getErrorMessage(query.error)} onRetry={query.refetch} />
      ) : (
        <QueryView query={query} skeleton={<ListSkeleton />}>
          {({ threadId }) => <Redirect href={`/chat/${threadId}${productQueryString}`} />}
        </QueryView>
      )}
    </Screen>
  );
}
