import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { FeatureProperties } from '@/common/feature';
import type { Position } from '@/common/geometry';
import { Button } from '@/components/buttons/Button';
import { FeatureRow } from '@/components/features/FeatureRow';
import { SectionTitle } from '@/components/text/SectionTitle';
import { useStores } from '@/context/AppContext';
import { readSummaries } from '@/data/database/featureSummaries';
import { useFeedQuery } from '@/hooks/feed/useFeedQuery';
import { useUnits } from '@/hooks/settings/useUnits';
import { describeForRow, describeKind } from '@/utils/features/featureWording';
import { formatNumber } from '@/utils/format/numbers';
import { joinFacts } from '@/utils/format/phrases';
import { formatDistance, type Units } from '@/utils/format/units';

const ROWS_IN_DETAIL = 3;

type RelatedPlacesProps = {
  title: string;
  ids: string[];
  from?: Position;
  /** Shown between the title and the rows. */
  children?: ReactNode;
};

/** The first few of a list of features, with a way to the rest. */
export function RelatedPlaces({ title, ids, from, children }: RelatedPlacesProps): ReactNode {
  const { follow } = useStores().selection.getState();
  const units = useUnits();
  // One more row takes no more room than the button that would lead to it.
  const firstIds = ids.length === ROWS_IN_DETAIL + 1 ? ids : ids.slice(0, ROWS_IN_DETAIL);
  const moreCount = ids.length - firstIds.length;
  const { data: summaries = [] } = useFeedQuery(
    ['summaries', firstIds],
    (db) => readSummaries(db, firstIds),
    { enabled: ids.length > 0 },
  );
  if (summaries.length === 0) return null;

  return (
    <View>
      <SectionTitle>{title}</SectionTitle>
      {children}
      {summaries.map((summary) => (
        <FeatureRow
          key={summary.id}
          summary={summary}
          caption={captionOf(summary, units)}
          from={from}
          onPress={() => follow({ type: 'feature', featureId: summary.id })}
        />
      ))}
      {moreCount > 0 && (
        <Button
          label={`Show ${formatNumber(moreCount)} more`}
          emphasis="soft"
          onPress={() => follow({ type: 'shortList', title, featureIds: ids, from })}
        />
      )}
    </View>
  );
}

/** A trail needs the pass of its lot, which the sheet has given already. Its length says more. */
function captionOf(feature: FeatureProperties, units: Units): string {
  if (feature.lengthM === undefined) return describeForRow(feature);
  return joinFacts([describeKind(feature), `${formatDistance(feature.lengthM, units)} long`]);
}
