import { expect } from '@playwright/test';

export const getButton = (scope, name) => scope.getByRole('button', { name });
export const getExactButton = (scope, name) => scope.getByRole('button', { name, exact: true });
export const getInput = (scope, name) => scope.getByRole('textbox', { name });

/** Chooses `optionLabel` in the sheet of the select field `fieldLabel`. */
export async function selectOption(page, fieldLabel, optionLabel) {
  await getButton(page, fieldLabel).click();
  const option = page.getByRole('radio', { name: optionLabel, exact: true });
  await option.click();
  await expect(option).toBeHidden();
}
