import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { TYPE } from '../../constants/theme';
import Text from './Text';

// An upper bound on the mean width of a bold amount's characters, as a fraction of the font size.
const CHARACTER_WIDTH_RATIO = 0.56;

/** A Text for a short figure, which shrinks to fit on one line. It takes the width of its Column. */
export default function FittedText({ variant, style, children, ...props }) {
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const maxFontSize = TYPE[variant].fontSize;
  const minFontSize = TYPE.caption.fontSize;
  const fittingFontSize = width / (String(children).length * CHARACTER_WIDTH_RATIO * fontScale);
  const fontSize = width
    ? Math.max(minFontSize, Math.min(maxFontSize, fittingFontSize))
    : maxFontSize;

  return (
    <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <Text variant={variant} style={[style, { fontSize }]} {...props}>
        {children}
      </Text>
    </View>
  );
}
