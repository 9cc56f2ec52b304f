import type { ReactNode } from 'react';
import type { FeatureProperties } from '@/common/feature';
import { Button } from '@/components/buttons/Button';
import { AppText } from '@/components/text/AppText';
import { useOpenLink } from '@/hooks/app/useOpenLink';
import { conditionsUrlOf } from '@/utils/features/conditionsUrl';

/** A snow station's main action. */
export function ConditionsButton({ station }: { station: FeatureProperties }): ReactNode {
  const openLink = useOpenLink();
  const url = conditionsUrlOf(station);
  if (url === undefined) return null;
  return (
    <>
      <AppText muted>Today’s snow depth is on the station’s own page.</AppText>
      <Button label="Conditions" icon="open-in-new" onPress={() => openLink(url)} />
    </>
  );
}
