import { expect } from '@playwright/test';
import type { Phone } from './phone';

/** A real pack is some 600 files, which the browser's storage takes a while to write. */
const DOWNLOAD_MS = 3 * 60_000;

export const regionCard = (phone: Phone, name: string) =>
  phone.page.getByRole('group', { name, exact: true });

/** Downloads a region from the Offline tab, and stays there. */
export async function downloadRegion(phone: Phone, name: string) {
  await phone.openTab('Offline');
  await phone.tap(`Download ${name}`);
  await expect(regionCard(phone, name)).toContainText('Ready', { timeout: DOWNLOAD_MS });
}
