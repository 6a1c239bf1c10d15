import { render, screen } from '@testing-library/react-native';
import Text from '../../../mobile/components/ui/Text';

test('binds an amount in a sentence to its currency', () => {
  render(<Text>Pay TSh 5,000 now</Text>);
  expect(screen.toJSON().children).toEqual(['Pay TSh\u00A05,000 now']);
});

test('lets a lone amount break after its currency', () => {
  render(<Text>TSh 5,000</Text>);
  expect(screen.toJSON().children).toEqual(['TSh 5,000']);
});

test('binds the digit groups of a phone number', () => {
  render(<Text>Call 0754 000 900</Text>);
  expect(screen.toJSON().children).toEqual(['Call 0754\u00A0000\u00A0900']);
});
