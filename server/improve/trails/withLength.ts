import { totalLengthM } from '@/common/lines/parts';
import type { LineDraft } from '@/server/improve/draft';

export function withLength(line: LineDraft): LineDraft {
  return { ...line, lengthM: Math.round(totalLengthM(line.geometry)) };
}
