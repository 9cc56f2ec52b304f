import type { Landmark } from '@/common/landmark';
import type { Transaction } from '@/server/db/database';
import { saveDocument } from '@/server/db/documents';
import { LANDMARKS_DOCUMENT, toListDocument } from '@/server/document';

export async function publishLandmarks(tx: Transaction, landmarks: Landmark[]): Promise<void> {
  await saveDocument(tx, LANDMARKS_DOCUMENT, await toListDocument(landmarks));
}
