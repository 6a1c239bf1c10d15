import { shareDocument } from '../../lib/documents/shareDocument';
import { reportError, ServerError } from '../../lib/errors';
import Button from '../ui/Button';

/** Shares the result of `buildDocument()`. It needs no connection. Other props are Button's. */
export default function ShareDocumentButton({ buildDocument, ...props }) {
  async function handlePress() {
    try {
      await shareDocument(buildDocument());
    } catch (error) {
      reportError(new ServerError({ reason: 'documentNotShared' }, error));
    }
  }
  return (
    <Button variant="secondary" icon="document-text-outline" onPress={handlePress} {...props} />
  );
}
