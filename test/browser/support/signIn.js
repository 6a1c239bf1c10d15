/** Signs `contact` in from the sign-in screen, reading the code from the dev outbox. */
async function signIn(page, shop, contact) {
  await page.getByLabel('Phone number or e-mail').fill(contact);
  await page.getByRole('button', { name: 'Send code' }).click();
  const codeField = page.getByLabel('One-time code');
  await codeField.waitFor();
  await codeField.fill(await shop.readLatestCode(contact));
}

/** Creates an account from the sign-in screen. */
export async function signUp(page, shop, { contact, name }) {
  await signIn(page, shop, contact);
  const nameField = page.getByRole('textbox', { name: 'Your name' });
  await nameField.fill(name);
  await page.getByRole('button', { name: 'Continue' }).click();
  await nameField.waitFor({ state: 'hidden' });
}
