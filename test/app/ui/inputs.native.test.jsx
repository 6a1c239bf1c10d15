import { renderAsync, renderHook, screen } from '@testing-library/react-native';
import { Platform, TextInput } from 'react-native';
import Input from '../../../mobile/components/ui/form/Input';
import SwitchRow from '../../../mobile/components/ui/form/SwitchRow';
import { useFocusedInputScroll } from '../../../mobile/components/ui/useFocusedInputScroll';
import '../../../mobile/lib/i18n';

test('a number pad gets a Done key on iOS', async () => {
  await renderAsync(<Input label="Price" inputMode="numeric" />);
  const { inputAccessoryViewButtonLabel } = screen.getByLabelText('Price').props;
  expect(inputAccessoryViewButtonLabel).toBe(Platform.select({ ios: 'Done' }));
});

test('a switch passes its label to the native view', async () => {
  await renderAsync(<SwitchRow label="Messages" />);
  expect(screen.getByLabelText('Messages').props.accessibilityLabel).toBe('Messages');
});

describe('when the keyboard leaves a viewport of 300', () => {
  function listScrollCalls(inputY) {
    const input = { measureLayout: (_ancestor, onMeasured) => onMeasured(0, inputY, 320, 100) };
    jest.replaceProperty(TextInput, 'State', { currentlyFocusedInput: () => input });
    const scrollView = { getInnerViewRef() {}, scrollTo: jest.fn() };
    const { result } = renderHook(() => useFocusedInputScroll({ current: scrollView }));
    result.current?.onLayout({ nativeEvent: { layout: { height: 300 } } });
    return scrollView.scrollTo.mock.calls;
  }

  test('iOS scrolls to a focused input below it', () => {
    expect(listScrollCalls(500)).toEqual(Platform.select({ ios: [[{ y: 344 }]], android: [] }));
  });

  test('a focused input inside it causes no scroll', () => {
    expect(listScrollCalls(100)).toEqual([]);
  });
});
