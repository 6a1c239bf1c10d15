import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Icon from './Icon';
import Row from './Row';
import Touchable from './Touchable';

const RATINGS = [1, 2, 3, 4, 5];

function getIconName(rating, value) {
  const roundedValue = Math.round(value * 2) / 2;
  if (roundedValue >= rating) return 'star';
  return roundedValue === rating - 0.5 ? 'star-half' : 'star-outline';
}

/** Displays `value`; with `onChange` it is an input. */
export default function Stars({ value = 0, onChange, size = 'sm' }) {
  const { t } = useTranslation();

  if (!onChange) {
    return (
      <Row
        gap="xxs"
        accessible
        role="img"
        aria-label={t('ui.stars', { value: Math.round(value * 10) / 10 })}
      >
        {RATINGS.map((rating) => (
          <Icon key={rating} name={getIconName(rating, value)} size={size} color="slash" />
        ))}
      </Row>
    );
  }
  return (
    <Row gap="xs" role="radiogroup" aria-label={t('ui.rating')}>
      {RATINGS.map((rating) => (
        <Touchable
          key={rating}
          role="radio"
          label={t('ui.stars', { value: rating })}
          aria-checked={rating === value}
          onPress={() => onChange(rating)}
          style={styles.star}
        >
          <Icon name={getIconName(rating, value)} size="xl" color="slash" />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  star: { alignItems: 'center', justifyContent: 'center' },
});
