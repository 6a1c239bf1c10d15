import Row from './Row';
import ScrollRow from './ScrollRow';

export default function ChipRow({ wrap, ...props }) {
  return wrap ? <Row wrap {...props} /> : <ScrollRow gap="sm" {...props} />;
}
