import type { ReactNode } from 'react';
import type { Position } from '@/common/geometry';
import { IconButton } from '@/components/buttons/IconButton';
import { useServices } from '@/context/AppContext';
import { useToast } from '@/hooks/app/useToast';
import { formatCoordinates } from '@/utils/format/phrases';

/** Shares plain text, which gets through on one bar of signal and opens in any maps app. */
export function ShareButton({ name, position }: { name: string; position: Position }): ReactNode {
  const { sharing } = useServices();
  const toast = useToast();

  function share(): void {
    const coordinates = formatCoordinates(position);
    const text = name === coordinates ? coordinates : `${name}\n${coordinates}`;
    sharing.shareText(text).catch(() => toast('This could not be shared.'));
  }

  return <IconButton icon="share-variant-outline" label="Share" onPress={share} />;
}
