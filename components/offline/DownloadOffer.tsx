import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Position } from '@/common/geometry';
import type { Region } from '@/common/region';
import { AppText } from '@/components/text/AppText';
import { RADIUS, SPACE } from '@/constants/spacing';
import { useColors } from '@/context/ThemeContext';
import { useMissingRegion } from '@/hooks/offline/useMissingRegion';
import { useRegionStatus } from '@/hooks/offline/useRegionStatus';
import { DownloadButton } from './DownloadButton';
import { DownloadProgress } from './DownloadProgress';
import { RegionStatusLine } from './RegionStatusLine';

type DownloadOfferProps = {
  position: Position;
  /** Ends the sentence "Get Central Oregon …". */
  purpose?: string;
};

/** Offers the region that holds a position, and follows its download. Once it is there, nothing. */
export function DownloadOffer({
  position,
  purpose = 'for use with no signal',
}: DownloadOfferProps): ReactNode {
  const region = useMissingRegion(position);
  return region && <Offer region={region} purpose={purpose} />;
}

function Offer({ region, purpose }: { region: Region; purpose: string }): ReactNode {
  const colors = useColors();
  const status = useRegionStatus(region);
  return (
    <View style={[styles.offer, { borderColor: colors.separator }]}>
      <View style={styles.row}>
        <View style={styles.words}>
          <AppText variant="bodyStrong">{`Get ${region.name} ${purpose}`}</AppText>
          <RegionStatusLine region={region} />
        </View>
        <DownloadButton region={region} />
      </View>
      {status === 'downloading' && <DownloadProgress region={region} />}
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { gap: SPACE.sm, padding: SPACE.md, borderWidth: 1, borderRadius: RADIUS.button },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
  words: { flexGrow: 100, flexBasis: 140 },
});
