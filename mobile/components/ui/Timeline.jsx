import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, SIZES, SPACE } from '../../constants/theme';
import Column from './Column';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

const MARKERS = {
  done: { name: 'checkmark-circle', color: 'success' },
  current: { name: 'radio-button-on', color: 'brand' },
  pending: { name: 'ellipse-outline', color: 'secondary' },
  failed: { name: 'close-circle', color: 'danger' },
};

/** `steps` is an array of `{ title, subtitle?, status }`, where `status` is a key of MARKERS. */
export default function Timeline({ steps }) {
  const { t } = useTranslation();
  return (
    <View role="list">
      {steps.map(({ title, subtitle, status }, index) => {
        const nextStep = steps[index + 1];
        return (
          <Row key={index} role="listitem" gap="md" align="stretch">
            <Column align="center">
              <Icon size="lg" label={t(`ui.step.${status}`)} {...MARKERS[status]} />
              {nextStep && (
                <View
                  style={[styles.line, nextStep.status !== 'pending' && styles.completedLine]}
                />
              )}
            </Column>
            <Column flex style={[styles.text, nextStep && styles.spaced]}>
              <Text variant="bodyStrong" color={status === 'pending' ? 'secondary' : 'text'}>
                {title}
              </Text>
              {subtitle ? (
                <Text variant="caption" color="secondary">
                  {subtitle}
                </Text>
              ) : null}
            </Column>
          </Row>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1, width: 2, backgroundColor: COLORS.border },
  completedLine: { backgroundColor: COLORS.success },
  text: { paddingTop: SPACE.xxs },
  spaced: { minHeight: SIZES.touch, paddingBottom: SPACE.md },
});
