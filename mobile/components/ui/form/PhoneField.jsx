import TextField from './TextField';

/** Props are those of TextField. */
export default function PhoneField(props) {
  return <TextField inputMode="tel" autoComplete="tel" {...props} />;
}
