import { formatMoney } from '@fyeka/domain/money';
import { StyleSheet } from 'react-native';

import FittedText from '../ui/FittedText';
import Text from '../ui/Text';
import { useCountingPrice } from './useCountingPrice';

/** A component of its own, so that each frame of the count renders only this text. */
export default function CountingPrice({
  price,
  initialPrice,
  format = formatMoney,
  isFitted,
  ...props
}) {
  const shownPrice = useCountingPrice(price, initialPrice);
  const PriceText = isFitted ? FittedText : Text;
  return (
    <PriceText color="slash" style={styles.price} {...props}>
      {format(shownPrice)}
    </PriceText>
  );
}

const styles = StyleSheet.create({
  price: { fontVariant: ['tabular-nums'] },
});
