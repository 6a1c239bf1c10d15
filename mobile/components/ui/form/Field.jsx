import Column from '../Column';
import Text from '../Text';

/** Lays out a control with its label above it, and its error or else its hint below it. */
export default function Field({ label, hint, error, flex, children }) {
  return (
    <Column gap="xs" flex={flex}>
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
