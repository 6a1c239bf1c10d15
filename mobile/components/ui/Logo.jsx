import { Image } from 'expo-image';
import Row from './Row';
import Text from './Text';

const MARK = require('../../assets/mark.webp');
const INVERSE_MARK = require('../../assets/mark-inverse.webp');
const LARGE_SIZE = 40;

export default function Logo({ size = 32, onHero }) {
  return (
    <Row>
      <Image
        source={onHero ? INVERSE_MARK : MARK}
        accessibilityLabel=""
        style={{ width: size, height: size }}
      />
      <Text
        variant={size >= LARGE_SIZE ? 'display' : 'title'}
        color={onHero ? 'inverse' : 'brandDark'}
        allowFontScaling={false}
      >
        Fyeka
      </Text>
    </Row>
  );
}
