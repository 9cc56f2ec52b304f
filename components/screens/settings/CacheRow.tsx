import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { BYTES_PER_MB } from '@/common/region';
import { useToast } from '@/hooks/app/useToast';
import { useCache } from '@/hooks/offline/useCache';
import { formatBytes } from '@/utils/format/numbers';
import { ActionRow } from './ActionRow';

/** MapLibre does not tell how much it has kept, so its limit is all that can be said. */
const MAP_CACHE_LIMIT_BYTES = 50 * BYTES_PER_MB;

export function CacheRow(): ReactNode {
  const toast = useToast();
  const cache = useCache();
  const clearing = useMutation({
    mutationFn: cache.clear,
    onSuccess: () => toast('Cache cleared'),
    onError: () => toast('The cache could not be cleared. Try again.'),
  });
  const contents = `${formatBytes(cache.bytes)} of summer roads and trails, plus up to ${formatBytes(MAP_CACHE_LIMIT_BYTES)} of maps viewed online.`;
  return (
    <ActionRow
      title="Cache"
      caption={`${contents} Clearing keeps downloaded regions, tours, saved places and notes.`}
      action={{
        label: 'Clear cache',
        disabled: clearing.isPending,
        onPress: () => clearing.mutate(),
      }}
    />
  );
}
