import { expect } from '@playwright/test';
import type { Phone } from './phone';

/** The first sync and a real pack of 600 files take a while to write to a browser’s storage. */
const DOWNLOAD_MS = 10 * 60_000;

export const regionCard = (phone: Phone, name: string) =>
  phone.page.getByRole('group', { name, exact: true });

/** Downloads a region from the Offline tab, and stays there. */
export async function downloadRegion(phone: Phone, name: string) {
  await phone.openTab('Offline');
  await phone.button(`Download ${name}`).click({ timeout: DOWNLOAD_MS });
  await expect(regionCard(phone, name)).toContainText('Ready', { timeout: DOWNLOAD_MS });
}
