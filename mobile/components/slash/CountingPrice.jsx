import { formatMoney } from '@fyeka/domain/money';
import { StyleSheet } from 'react-native';

import Text from '../ui/Text';
import { useCountingPrice } from './useCountingPrice';

/** A component of its own, so that each frame of the count renders only this text. */
export default function CountingPrice({ price, initialPrice, format = formatMoney, ...props }) {
  const shownPrice = useCountingPrice(price, initialPrice);
  return (
    <Text color="slash" style={styles.price} {...props}>
      {format(shownPrice)}
    </Text>
  );
}

const styles = StyleSheet.create({
  price: { fontVariant: ['tabular-nums'] },
});
