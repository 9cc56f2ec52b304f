import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { type Origin, useOrigin } from '@/hooks/map/useOrigin';

/** Where a tab's list measures distances from. It is read again each time the tab comes to the front. */
export function useListOrigin(): Origin {
  const currentOrigin = useOrigin();
  const [origin, setOrigin] = useState(currentOrigin);
  useFocusEffect(useCallback(() => setOrigin(currentOrigin()), [currentOrigin]));
  return origin;
}
