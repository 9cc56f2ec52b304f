import { type ReactNode, useState } from 'react';
import type { Region } from '@/common/region';
import { IconButton } from '@/components/buttons/IconButton';
import { Dialog } from '@/components/modals/Dialog';
import { useColors } from '@/context/ThemeContext';
import { useDownloadActions } from '@/hooks/offline/useDownloadActions';

export function DeleteRegionButton({ region }: { region: Region }): ReactNode {
  const colors = useColors();
  const { remove } = useDownloadActions();
  const [isAsking, setIsAsking] = useState(false);

  function confirm(): void {
    setIsAsking(false);
    remove(region);
  }

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label={`Delete ${region.name}`}
        color={colors.mutedText}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <Dialog
          title={`Delete ${region.name}?`}
          message="Its map will need a connection again. Your tours, saved places and notes stay."
          confirm={{ label: 'Delete', onPress: confirm, isDestructive: true }}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
