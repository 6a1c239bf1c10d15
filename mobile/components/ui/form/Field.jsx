import { useContext, useImperativeHandle, useRef } from 'react';
import Column from '../Column';
import { ScrollIntoViewContext } from '../ScrollIntoViewContext';
import Text from '../Text';

/**
 * Lays out a control with its label above it, and its error or else its hint below it.
 * A control that can't take the focus passes react-hook-form's `field.ref` as `ref`, so that a
 * failed submit scrolls to it.
 */
export default function Field({ ref, label, hint, error, flex, children }) {
  const viewRef = useRef(null);
  const scrollIntoView = useContext(ScrollIntoViewContext);
  useImperativeHandle(ref, () => ({ focus: () => scrollIntoView?.(viewRef.current) }), [
    scrollIntoView,
  ]);

  return (
    <Column ref={viewRef} gap="xs" flex={flex}>
      {label ? <Text variant="bodyStrong">{label}</Text> : null}
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="secondary">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}
