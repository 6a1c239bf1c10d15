import { formatNumber } from '@fyeka/domain/money';
import { parseQuantity } from '@fyeka/domain/quantity';
import ParsedField from './ParsedField';

/** A whole number from 0. The form value is a number, or null when it is empty. */
export default function QuantityField(props) {
  return <ParsedField parse={parseQuantity} format={formatNumber} {...props} />;
}
