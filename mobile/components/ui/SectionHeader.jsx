import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import Button from './Button';
import Row from './Row';
import Text from './Text';

/** `children` are rendered beside the title, for example a Countdown. */
export default function SectionHeader({ title, actionLabel, onAction, children }) {
  const { t } = useTranslation();
  const label = actionLabel ?? t('common.seeAll');
  return (
    <Row style={onAction ? styles.withAction : styles.withoutAction}>
      <Row flex wrap style={onAction && styles.title}>
        <Text variant="heading">{title}</Text>
        {children}
      </Row>
      {onAction ? (
        <Button variant="link" label={label} aria-label={`${label}: ${title}`} onPress={onAction} />
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Offsets the link's 44-point target, so that both forms have the same spacing.
  withAction: { marginTop: -SPACE.xs, marginBottom: -SPACE.sm },
  title: { rowGap: SPACE.xs, paddingVertical: SPACE.sm },
  withoutAction: { marginTop: SPACE.xs },
});
