import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Region } from '@/common/region';
import { Badge } from '@/components/badges/Badge';
import { IconButton } from '@/components/buttons/IconButton';
import { Card } from '@/components/layout/Card';
import { DownloadButton } from '@/components/offline/DownloadButton';
import { DownloadProgress } from '@/components/offline/DownloadProgress';
import { RegionStatusLine } from '@/components/offline/RegionStatusLine';
import { AppText } from '@/components/text/AppText';
import { SPACE } from '@/constants/spacing';
import { useColors } from '@/context/ThemeContext';
import { useDownloadActions } from '@/hooks/offline/useDownloadActions';
import { useDownloads } from '@/hooks/offline/useDownloads';
import { useRegionStatus } from '@/hooks/offline/useRegionStatus';
import type { RegionStatus } from '@/stores/regionStatus';
import { findById } from '@/utils/byId';
import { DeleteRegionButton } from './DeleteRegionButton';
import { RegionOutline } from './RegionOutline';

const UNDER_WAY: RegionStatus[] = ['queued', 'waitingForNetwork', 'downloading'];
const INSTALLED: RegionStatus[] = ['ready', 'outdated', 'incomplete'];
/** With less room than this for the map and the words, the button moves under them. */
const LEAST_HEADING_WIDTH = 190;

export function RegionCard({ region }: { region: Region }): ReactNode {
  const status = useRegionStatus(region);
  const hasTiles = useDownloads(({ installed }) => findById(installed, region.id) !== undefined);
  const isUpdateHeldUp = hasTiles && (status === 'failed' || status === 'waitingForNetwork');
  const { fontScale } = useWindowDimensions();
  return (
    <Card role="group" aria-label={region.name} style={styles.card}>
      <View style={styles.top}>
        <View style={[styles.heading, { flexBasis: LEAST_HEADING_WIDTH * fontScale }]}>
          <RegionOutline region={region} />
          <View style={styles.words}>
            <AppText variant="rowTitle">{region.name}</AppText>
            <RegionStatusLine region={region} />
          </View>
        </View>
        {status === 'ready' && <Badge label="Ready" tone="open" />}
        {UNDER_WAY.includes(status) && <CancelButton region={region} />}
        <DownloadButton region={region} />
      </View>
      {status === 'downloading' && <DownloadProgress region={region} />}
      <View style={styles.foot}>
        <AppText variant="caption" muted style={styles.words}>
          {isUpdateHeldUp ? 'The map on this phone still works.' : region.knownPlaces.join(', ')}
        </AppText>
        <View style={styles.footButton}>
          {INSTALLED.includes(status) && <DeleteRegionButton region={region} />}
          {status === 'failed' && <CancelButton region={region} />}
        </View>
      </View>
    </Card>
  );
}

function CancelButton({ region }: { region: Region }): ReactNode {
  const colors = useColors();
  const { cancel } = useDownloadActions();
  return (
    <IconButton
      icon="close"
      label={`Cancel ${region.name}`}
      color={colors.mutedText}
      onPress={() => cancel(region)}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACE.sm,
  },
  heading: {
    flexGrow: 100,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
  },
  words: { flex: 1 },
  foot: { flexDirection: 'row', alignItems: 'center' },
  // The button's touch target reaches into the card's padding, so that it adds no height.
  footButton: { marginVertical: -SPACE.md },
});
