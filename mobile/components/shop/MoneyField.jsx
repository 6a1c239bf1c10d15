import { formatNumber, parseMoney } from '@fyeka/domain/money';
import ParsedField from './ParsedField';

/** Shillings, in any usual spelling. The form value is a number, or null when it is empty. */
export default function MoneyField(props) {
  return <ParsedField parse={parseMoney} format={formatNumber} prefix="TSh" {...props} />;
}
