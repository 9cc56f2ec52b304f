import type { LineDraft } from '@/server/improve/draft';
import { totalLengthM } from '@/server/improve/geometry/parts';

export function withLength(line: LineDraft): LineDraft {
  return { ...line, lengthM: Math.round(totalLengthM(line.geometry)) };
}
