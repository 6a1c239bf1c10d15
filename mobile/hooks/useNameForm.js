import { findNameProblem } from '@fyeka/domain/profile';

import { useSaveName } from './useAccountActions';
import { useActionForm } from './useActionForm';

export function useNameForm(currentName, onSaved) {
  return useActionForm({
    defaultValues: { name: currentName },
    toInput: ({ name }) => ({ name: name.trim() }),
    check: ({ name }) => findNameProblem(name),
    action: useSaveName(),
    onSuccess: () => onSaved(),
  });
}
