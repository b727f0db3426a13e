import { expect, field, tap } from './journey';

export async function askForCode(page, email) {
  await field(page, 'E-mail').fill(email);
  await tap(page, 'E-mail me a code');
}

/** The code in the latest mail, once the page is asking for it. */
export async function mailedCode(page, world) {
  await expect(field(page, 'Six-digit code')).toBeVisible();
  return (await world.observe()).mailbox.at(-1).text.match(/\d{6}/)[0];
}

export async function acceptTerms(page) {
  await tap(page, /I accept/, 'checkbox');
  await tap(page, 'Continue');
}

export async function fillLicence(page) {
  await field(page, 'Licence number').fill(' silva753116 ');
  await field(page, 'Expiry date, Day').fill('4');
  await field(page, 'Expiry date, Month').fill('5');
  await field(page, 'Expiry date, Year').fill('2091');
  await tap(page, /Front of your licence/);
  await tap(page, 'Take a photo');
  await expect(page.getByText('Uploaded')).toBeVisible();
}
