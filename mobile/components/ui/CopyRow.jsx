import Column from './Column';
import CopyButton from './CopyButton';
import Row from './Row';
import Text from './Text';

/** A labelled `value`, with a button that copies `copyValue` if that is set. */
export default function CopyRow({ label, value, copyValue, variant = 'largeStrong' }) {
  return (
    <Row>
      <Column flex>
        <Text variant="caption" color="secondary">
          {label}
        </Text>
        <Text selectable variant={variant}>
          {value}
        </Text>
      </Column>
      {copyValue ? <CopyButton name={label} value={copyValue} /> : null}
    </Row>
  );
}
