import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../hooks/useAccount';
import { useSetThreadBlocked } from '../../hooks/useChat';
import { useProductPage } from '../../hooks/useProductPage';
import { getOtherParticipant } from '../../lib/chat';
import Header from '../ui/Header';
import IconButton from '../ui/IconButton';
import ListItem from '../ui/ListItem';
import Notice from '../ui/Notice';
import Sheet from '../ui/Sheet';
import ProductLink from './ProductLink';

/** The product that the next message will carry. The shopper came from its page, now cached. */
function PendingProductLink({ productId }) {
  const { t } = useTranslation();
  const product = useProductPage(productId).data?.product;
  if (!product) return null;
  const summary = { ...product, image: product.images[0] };
  return <ProductLink product={summary} subtitle={t('chat.askingAbout')} />;
}

export default function ThreadHeader({ thread, productId }) {
  const { t } = useTranslation();
  const { uid } = useAccount();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const setThreadBlocked = useSetThreadBlocked();
  const { name, isStore } = getOtherParticipant(thread, uid);
  const isBlockedByUser = thread.blockedBy.includes(uid);
  const hasPendingProduct = Boolean(productId) && productId !== thread.productId;

  function openStore() {
    setIsMenuOpen(false);
    router.push(`/store/${thread.storeId}`);
  }

  function toggleBlock() {
    setIsMenuOpen(false);
    setThreadBlocked.run({ threadId: thread.id, isBlocked: !isBlockedByUser });
  }

  return (
    <>
      <Header
        title={name}
        subtitle={t(isStore ? 'chat.store' : 'chat.customer')}
        fallbackHref="/chat"
        actions={
          <IconButton
            icon="ellipsis-vertical"
            label={t('chat.options')}
            onPress={() => setIsMenuOpen(true)}
          />
        }
      >
        {hasPendingProduct ? (
          <PendingProductLink productId={productId} />
        ) : (
          thread.product && (
            <ProductLink product={thread.product} subtitle={t('chat.viewProduct')} />
          )
        )}
      </Header>
      <Sheet visible={isMenuOpen} title={name} onClose={() => setIsMenuOpen(false)}>
        {isStore && (
          <ListItem icon="storefront-outline" title={t('chat.viewStore')} onPress={openStore} />
        )}
        <ListItem
          icon="ban"
          isDestructive={!isBlockedByUser}
          chevron={false}
          title={t(isBlockedByUser ? 'chat.unblock' : 'chat.block')}
          subtitle={isBlockedByUser ? undefined : t('chat.blockHint')}
          onPress={toggleBlock}
        />
        <Notice tone="neutral" icon="flag-outline" message={t('chat.reportHint')} />
      </Sheet>
    </>
  );
}
