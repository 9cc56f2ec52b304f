import type { ReactNode } from 'react';
import { View } from 'react-native';
import { isInForce } from '@/common/closure';
import type { Position } from '@/common/geometry';
import { FactRow } from '@/components/layout/FactRow';
import { DownloadOffer } from '@/components/offline/DownloadOffer';
import { SelectionHeader } from '@/components/screens/finder/SelectionHeader';
import { AppText } from '@/components/text/AppText';
import type { FeatureDetail } from '@/data/finder/readDetail';
import { useNow } from '@/hooks/app/useNow';
import { useHighlight } from '@/hooks/finder/useHighlight';
import { useUnits } from '@/hooks/settings/useUnits';
import { formatEventTime } from '@/utils/events/eventWording';
import { agencyFacts, type Fact, leadingFacts, visitFacts } from '@/utils/features/featureFacts';
import { describeKindAndPlace } from '@/utils/features/featureWording';
import { isDrivenTo } from '@/utils/features/isDrivenTo';
import { formatDay } from '@/utils/format/dates';
import { joinFacts } from '@/utils/format/phrases';
import { AvalancheRows } from './AvalancheRows';
import { ConditionsButton } from './ConditionsButton';
import { DetailBody } from './DetailBody';
import { LinkRows } from './LinkRows';
import { NearestStationRow } from './NearestStationRow';
import { PassRow } from './PassRow';
import { PlaceActions } from './PlaceActions';
import { ReachBySport } from './ReachBySport';
import { RelatedPlaces } from './RelatedPlaces';
import { SaveTile } from './SaveTile';
import { StatusNotices } from './StatusNotices';

type FeatureDetailViewProps = { detail: FeatureDetail; tappedAt?: Position };

/** One layout serves all eight kinds, since each part shows only where it has something to say. */
export function FeatureDetailView({ detail, tappedAt }: FeatureDetailViewProps): ReactNode {
  const { feature, geometry, nearestStation, businessIds } = detail;
  const { name, position, reach } = feature;
  const units = useUnits();
  const now = useNow();
  const isClosed = feature.closures.some((closure) => isInForce(closure, now));
  useHighlight({ geometry, isClosed, tappedAt });

  return (
    <>
      <SelectionHeader title={name} subtitle={describeKindAndPlace(feature)} />
      <DetailBody>
        {feature.kind === 'station' && <ConditionsButton station={feature} />}
        {feature.event && (
          <AppText variant="rowTitle">
            {formatEventTime(feature.event, now, feature.timeZone)}
          </AppText>
        )}
        <StatusNotices closures={feature.closures} feature={feature} />
        <PlaceActions place={{ name, geometry, position }} isDrivenTo={isDrivenTo(feature)}>
          <SaveTile feature={feature} />
        </PlaceActions>
        <View>
          <FactRows facts={leadingFacts(feature, units)} />
          <PassRow feature={feature} />
          <NearestStationRow feature={feature} station={nearestStation} />
          <AvalancheRows links={feature.links} />
          <FactRows facts={visitFacts(feature)} />
          <FactRows facts={agencyFacts(feature)} />
          <LinkRows feature={feature} />
        </View>
        {feature.description ? <AppText>{feature.description}</AppText> : null}
        <DownloadOffer position={position} />
        {reach && (
          <RelatedPlaces title="Trails from here" ids={reach.trailIds}>
            <ReachBySport lengthMByActivity={reach.lengthMByActivity} />
          </RelatedPlaces>
        )}
        <RelatedPlaces title="Where to park" ids={feature.parkingIds ?? []} />
        <RelatedPlaces title="Nearby businesses" ids={businessIds} from={position} />
        <AppText variant="caption" muted>
          {joinFacts([`Updated ${formatDay(feature.updatedAt, now)}`, feature.credit])}
        </AppText>
      </DetailBody>
    </>
  );
}

function FactRows({ facts }: { facts: Fact[] }): ReactNode {
  return facts.map((fact) => <FactRow key={fact.label} {...fact} />);
}
