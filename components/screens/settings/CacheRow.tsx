import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useToast } from '@/hooks/app/useToast';
import { useCache } from '@/hooks/offline/useCache';
import { formatBytes } from '@/utils/format/numbers';
import { ActionRow } from './ActionRow';

export function CacheRow(): ReactNode {
  const toast = useToast();
  const cache = useCache();
  const clearing = useMutation({
    mutationFn: cache.clear,
    onSuccess: () => toast('Cache cleared'),
    onError: () => toast('The cache could not be cleared. Try again.'),
  });
  return (
    <ActionRow
      title={`${formatBytes(cache.bytes)} of summer roads and trails`}
      caption="Clears these and the map you viewed online. Keeps downloaded regions, tours, saved places and notes."
      action={{
        label: 'Clear cache',
        disabled: clearing.isPending,
        onPress: () => clearing.mutate(),
      }}
    />
  );
}
