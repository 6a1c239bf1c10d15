import { focusManager } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { useFormDraft } from '../../mobile/components/app/useFormDraft';
import { applyUid } from '../../mobile/store/accountStore';
import { deleteFormDraft } from '../../mobile/store/draftStore';
import { signInAs } from './support/render';

jest.mock('../../mobile/lib/account', () => ({}));
jest.useFakeTimers();

const FORM_ID = 'listing/new';

const setAppActive = (isActive) => act(() => focusManager.setFocused(isActive));

function openForm(formId = FORM_ID) {
  setAppActive(true);
  return renderHook(() => {
    const form = useForm({ defaultValues: { title: '' } });
    useFormDraft(formId, form);
    return form;
  });
}

function typeTitleAndLeaveApp() {
  const { result, unmount } = openForm();
  act(() => result.current.setValue('title', 'Kettle', { shouldDirty: true }));
  setAppActive(false);
  return { unmount };
}

afterEach(() => deleteFormDraft(FORM_ID));

test('a form that was killed in the background reopens with its values', () => {
  typeTitleAndLeaveApp().unmount();
  expect(openForm().result.current.getValues('title')).toBe('Kettle');
});

test('restored values count as unsaved', () => {
  typeTitleAndLeaveApp().unmount();
  expect(openForm().result.current.formState.isDirty).toBe(true);
});

test('a form that was closed in the foreground reopens empty', () => {
  const { unmount } = typeTitleAndLeaveApp();
  setAppActive(true);
  unmount();
  expect(openForm().result.current.getValues('title')).toBe('');
});

test('another form does not get the draft', () => {
  typeTitleAndLeaveApp().unmount();
  expect(openForm('listing/other').result.current.getValues('title')).toBe('');
});

test('signing out erases the draft', () => {
  signInAs();
  typeTitleAndLeaveApp().unmount();
  applyUid(null);
  expect(openForm().result.current.getValues('title')).toBe('');
});
