import type { ReactNode } from 'react';
import type { FeatureProperties } from '@/common/feature';
import { FactRow } from '@/components/layout/FactRow';
import { useAppNavigation } from '@/hooks/screens/useAppNavigation';
import { inferredNote } from '@/utils/features/featureFacts';
import { describePass } from '@/utils/features/featureWording';
import { joinFacts } from '@/utils/format/phrases';

export function PassRow({ feature }: { feature: FeatureProperties }): ReactNode {
  const navigation = useAppNavigation();
  const value = describePass(feature);
  if (value === null) return null;

  const note = joinFacts([feature.passNote, inferredNote(feature, 'passRequired')]);
  if (feature.passRequired === null)
    return <FactRow icon="ticket-outline" label="Pass" value={value} note={note} />;
  return (
    <FactRow
      icon="ticket-outline"
      label="Pass required"
      value={value}
      note={note}
      action={{
        icon: 'information-outline',
        onPress: () => navigation.navigate('Pass', { name: value }),
      }}
    />
  );
}
