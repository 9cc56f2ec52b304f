import type { Phone } from './phone';

/** Finds a place by its name and saves it, leaving the map in front. */
export async function savePlace(phone: Phone, name: string) {
  await phone.tap('Search');
  await phone.page.getByRole('searchbox').fill(name);
  await phone
    .button(new RegExp(`^${name}`))
    .first()
    .click();
  await phone.tap('Save');
  await phone.tap('Close');
}
