import { StyleSheet } from 'react-native';
import { COLORS, RADIUS, SPACE } from '../../constants/theme';
import Column from './Column';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** A radio button as a card. `disabledReason` disables it and replaces `subtitle`. */
export default function OptionCard({ icon, title, subtitle, selected, disabledReason, ...props }) {
  const isDisabled = Boolean(disabledReason);
  const isSelected = Boolean(selected) && !isDisabled;
  const iconColor = isSelected ? 'brand' : 'secondary';
  const radioIcon = isSelected ? 'radio-button-on' : 'radio-button-off';
  const description = disabledReason || subtitle;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      style={[styles.card, isSelected && styles.selected, isDisabled && styles.disabled]}
      {...props}
    >
      {icon ? <Icon name={icon} size="lg" color={iconColor} /> : null}
      <Column flex>
        <Text variant="bodyStrong" color={isDisabled ? 'secondary' : 'text'}>
          {title}
        </Text>
        {description ? (
          <Text variant="caption" color="secondary">
            {description}
          </Text>
        ) : null}
      </Column>
      <Icon name={isDisabled ? 'lock-closed' : radioIcon} color={iconColor} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    borderWidth: 1,
    borderColor: COLORS.border,
    borderRadius: RADIUS.button,
    backgroundColor: COLORS.surface,
  },
  // The padding compensates for the wider border, so that the content does not move.
  selected: {
    padding: SPACE.md - 1,
    borderWidth: 2,
    borderColor: COLORS.brand,
    backgroundColor: COLORS.brandTint,
  },
  disabled: { backgroundColor: COLORS.muted },
});
