import type { Landmark } from '@/common/landmark';
import { type SourceRow, textField } from './rows';

const SETTLEMENTS = ['city', 'town', 'village', 'hamlet'] as const;

/** Whether a row's OpenStreetMap tags describe a town, a peak or a pass. */
export function landmarkTypeOf(row: SourceRow): Landmark['type'] | null {
  const natural = textField(row, 'natural');
  if (natural === 'peak' || natural === 'volcano') return 'peak';
  if (natural === 'saddle' || textField(row, 'mountain_pass') === 'yes') return 'pass';
  return SETTLEMENTS.find((type) => type === textField(row, 'place')) ?? null;
}
