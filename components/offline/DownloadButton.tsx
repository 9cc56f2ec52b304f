import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Region } from '@/common/region';
import { Button } from '@/components/buttons/Button';
import { RADIUS } from '@/constants/spacing';
import { useDownloadActions } from '@/hooks/offline/useDownloadActions';
import { useRegionStatus } from '@/hooks/offline/useRegionStatus';
import { DOWNLOAD_LABELS } from './regionWording';

/** Download, Update or Retry, as the region needs. Otherwise nothing. */
export function DownloadButton({ region }: { region: Region }): ReactNode {
  const { download } = useDownloadActions();
  const label = DOWNLOAD_LABELS[useRegionStatus(region)];
  if (label === undefined) return null;
  return (
    <Button
      label={label}
      spokenLabel={`${label} ${region.name}`}
      emphasis="soft"
      onPress={() => download(region)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  // The words beside it grow a hundred times faster, so it widens only on a line of its own.
  button: { flexGrow: 1, borderRadius: RADIUS.pill },
});
