import type { ReactNode } from 'react';
import { FactRow } from '@/components/layout/FactRow';
import { useOpenLink } from '@/hooks/app/useOpenLink';
import type { Fact } from '@/utils/features/featureFacts';

/** A fact that opens a web page. */
export function LinkRow({ url, ...fact }: Fact & { url: string }): ReactNode {
  const openLink = useOpenLink();
  return <FactRow {...fact} action={{ icon: 'open-in-new', onPress: () => openLink(url) }} />;
}
