import { useMemo, useState } from 'react';
import type { Region } from '@/common/region';
import type { Palette } from '@/constants/colors/types';
import { useColors } from '@/context/ThemeContext';
import { useFeed } from '@/hooks/feed/useFeed';
import { useDownloads } from '@/hooks/offline/useDownloads';
import { useUnits } from '@/hooks/settings/useUnits';
import { useMapMode } from '@/hooks/tours/useMapMode';
import type { Units } from '@/utils/format/units';

/** What a mounted map cannot change: its style, and the tiles that it has found missing. */
export type MapEdition = {
  colors: Palette;
  units: Units;
  tileVersion: string | null;
  installed: Region[];
};

/** The edition to draw. A new one remounts the map, so it waits while the user plans or navigates. */
export function useMapEdition(): MapEdition {
  const colors = useColors();
  const units = useUnits();
  const tileVersion = useFeed(({ about }) => about?.tileVersion ?? null);
  const installed = useDownloads((downloads) => downloads.installed);
  const latest = useMemo(
    () => ({ colors, units, tileVersion, installed }),
    [colors, units, tileVersion, installed],
  );

  const canRemount = useMapMode() === 'finder';
  const [drawn, setDrawn] = useState(latest);
  if (canRemount && drawn !== latest) setDrawn(latest);
  return drawn;
}
