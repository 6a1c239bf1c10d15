import { useRef } from 'react';
import { get, useForm } from 'react-hook-form';

import { getErrorMessage, reportError } from '../lib/errors';

/**
 * A react-hook-form form that submits to `action`, a result of `useAction`. A problem from `check`
 * or from the server appears under its `field`, or as a toast if the form has no such field.
 * Other options are those of `useForm`. Every field needs a default value other than undefined.
 *
 * @param {object} options
 * @param {(values: object) => object} [options.toInput] Maps field values to the action's input.
 * @param {(input: object) => object[] | object | null} [options.check] A domain check.
 * @param {(result: unknown, input: object) => void} [options.onSuccess]
 * @param {string} [options.fallbackField] Shows the problems that would otherwise be a toast.
 */
export function useActionForm({
  action,
  check,
  toInput = (values) => values,
  onSuccess,
  fallbackField,
  ...formOptions
}) {
  const form = useForm(formOptions);
  const isSubmitPending = useRef(false);

  function getErrorField({ field }) {
    return field && get(form.getValues(), field) !== undefined ? field : fallbackField;
  }

  function showProblems(problems) {
    const firstField = problems.map(getErrorField).find(Boolean);
    // Reversed, so that the first problem is the one that stays visible.
    for (const problem of [...problems].reverse()) {
      const field = getErrorField(problem);
      const shouldFocus = field === firstField;
      if (field) form.setError(field, { message: getErrorMessage(problem) }, { shouldFocus });
      else reportError(problem);
    }
  }

  async function submitValues(values) {
    const input = toInput(values);
    const problems = [check?.(input)].flat().filter(Boolean);
    if (problems.length > 0) {
      showProblems(problems);
      return;
    }
    try {
      const result = await action.runAsync(input);
      onSuccess?.(result, input);
    } catch (error) {
      showProblems([error]);
    }
  }

  async function submit() {
    if (isSubmitPending.current) return;
    isSubmitPending.current = true;
    form.clearErrors();
    try {
      await form.handleSubmit(submitValues)();
    } finally {
      isSubmitPending.current = false;
    }
  }

  return { ...form, submit, isSubmitting: form.formState.isSubmitting };
}
