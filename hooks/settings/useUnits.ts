import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices, useStores } from '@/context/AppContext';
import { type Units, unitsOfLocale } from '@/utils/format/units';

export function useUnits(): Units {
  const { locale } = useServices();
  const chosen = useStore(useStores().settings, (settings) => settings.units);
  return useMemo(
    () => (chosen === 'automatic' ? unitsOfLocale(locale()) : chosen),
    [chosen, locale],
  );
}
