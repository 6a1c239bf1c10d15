import TextField from './TextField';

/** For a code, a reference or a receipt number. Props are those of TextField. */
export default function CodeTextField(props) {
  return <TextField autoCapitalize="characters" autoCorrect={false} {...props} />;
}
