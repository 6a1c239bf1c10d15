import Column from '../ui/Column';
import Divider from '../ui/Divider';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';
import Text from '../ui/Text';

/** One item of a field array: a titled row of fields, `children`, with a button that removes it. */
export default function RemovableFieldRow({ title, color, removeLabel, onRemove, children }) {
  return (
    <Column role="group" aria-label={title}>
      <Divider />
      <Row justify="space-between">
        <Text variant="bodyStrong" color={color}>
          {title}
        </Text>
        <IconButton icon="close" color="secondary" label={removeLabel} onPress={onRemove} />
      </Row>
      <Row align="flex-start">{children}</Row>
    </Column>
  );
}
