import { fireEventAsync, screen } from '@testing-library/react-native';
import DialogHost from '../../../mobile/components/ui/DialogHost';
import FormSheet from '../../../mobile/components/ui/form/FormSheet';
import TextField from '../../../mobile/components/ui/form/TextField';
import { useActionForm } from '../../../mobile/hooks/useActionForm';
import { pressButton } from '../support/pressButton';
import { renderWithProviders } from '../support/render';

function NoteSheet({ saveNote, onClose }) {
  const form = useActionForm({ defaultValues: { note: '' }, action: { runAsync: saveNote } });
  return (
    <FormSheet form={form} title="Add a note" submitLabel="Save" onClose={onClose}>
      <TextField control={form.control} name="note" label="Note" />
      <DialogHost />
    </FormSheet>
  );
}

function renderSheet() {
  const callbacks = { saveNote: jest.fn(), onClose: jest.fn() };
  renderWithProviders(<NoteSheet {...callbacks} />);
  return callbacks;
}

const typeNote = (text) => fireEventAsync.changeText(screen.getByLabelText('Note'), text);

test('the footer button submits the form', async () => {
  const { saveNote } = renderSheet();
  await typeNote('Call first');
  await pressButton('Save');
  expect(saveNote).toHaveBeenCalledWith({ note: 'Call first' });
});

test('an unchanged form closes without confirmation', async () => {
  const { onClose } = renderSheet();
  await pressButton('Close');
  expect(onClose).toHaveBeenCalled();
});

test('a changed form closes only after confirmation', async () => {
  const { onClose } = renderSheet();
  await typeNote('Call first');
  await pressButton('Close');
  expect(onClose).not.toHaveBeenCalled();

  await pressButton('Discard');
  expect(onClose).toHaveBeenCalled();
});
