import { Fragment } from 'react';

import { useCartActions } from '../../hooks/useCart';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Text from '../ui/Text';
import CartLine from './CartLine';
import LineAdvice from './LineAdvice';

/** The priced `lines` of one store. `store` is missing for products that no longer exist. */
export default function CartStoreCard({ store, lines, catalog }) {
  const { setLineQty } = useCartActions();
  return (
    <Card gap="md">
      {store && (
        <Row gap="xs">
          <Icon name="storefront-outline" size="sm" color="brand" />
          <Text flex variant="bodyStrong">
            {store.name}
          </Text>
        </Row>
      )}
      {lines.map((line) => {
        const changeQty = (qty) => setLineQty(line.id, qty);
        return (
          <Fragment key={line.id}>
            <CartLine line={line} catalog={catalog} onChangeQty={changeQty} />
            <LineAdvice
              showTierHint
              line={line}
              lines={lines}
              product={catalog.products[line.productId]}
              onChangeQty={changeQty}
            />
          </Fragment>
        );
      })}
    </Card>
  );
}
