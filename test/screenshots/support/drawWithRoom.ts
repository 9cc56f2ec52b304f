import type { Position } from '@/common/geometry';
import type { Phone } from '@/test/e2e/support/phone';
import { drawTour } from '@/test/e2e/support/tours';

/** Draws on a taller screen, since with large text a banner may lie where a script would tap. */
export async function drawWithRoom(phone: Phone, positions: Position[]) {
  const size = phone.page.viewportSize()!;
  await phone.page.setViewportSize({ ...size, height: 900 });
  await drawTour(phone, positions);
  await phone.page.setViewportSize(size);
}
