import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Tappable } from '@/components/buttons/Tappable';
import { Notice } from '@/components/layout/Notice';
import { RouteDownloadOffer } from '@/components/offline/RouteDownloadOffer';
import { AppText } from '@/components/text/AppText';
import { ElevationProfile } from '@/components/tours/ElevationProfile';
import { Figures } from '@/components/tours/Figures';
import { WarningSummary } from '@/components/tours/WarningSummary';
import { useUnits } from '@/hooks/settings/useUnits';
import type { RouteQuery } from '@/hooks/tours/useDraftRoute';
import { formatDistance } from '@/utils/format/units';
import type { Waypoint } from '@/utils/tours/tour';
import { describeOffTrail, formatClimb } from '@/utils/tours/tourWording';

/** What to do next, by the number of waypoints, until there is a route to show. */
const PROMPTS = [
  { title: 'Where do you start?', hint: 'Tap a sno-park, a trail or anywhere on the map.' },
  { title: 'Where to?', hint: 'Tap the map to add waypoints. The route follows trails and roads.' },
];
const ROUTING_PROMPT = { title: 'Finding the way…', hint: PROMPTS[1].hint };

export function RouteSummary({
  waypoints,
  route,
}: {
  waypoints: Waypoint[];
  route: RouteQuery;
}): ReactNode {
  const units = useUnits();

  if (route.isError) {
    return (
      <Tappable onPress={() => void route.refetch()}>
        <Notice
          tone="caution"
          icon="alert-circle-outline"
          title="The route could not be worked out"
        >
          <AppText variant="caption">Your waypoints are kept. Tap to try again.</AppText>
        </Notice>
      </Tappable>
    );
  }
  if (!route.data) {
    const { title, hint } = PROMPTS.at(waypoints.length) ?? ROUTING_PROMPT;
    return (
      <View>
        <AppText variant="sheetTitle" role="heading">
          {title}
        </AppText>
        <AppText muted>{hint}</AppText>
      </View>
    );
  }

  const { legs, geometry, distanceM, climbM, heightsM, warnings } = route.data;
  const offTrail = describeOffTrail(legs, units);
  return (
    <>
      <Figures
        figures={[
          { label: 'Distance', value: formatDistance(distanceM, units) },
          { label: 'Climb', value: formatClimb(climbM, units) },
          { label: 'Waypoints', value: String(waypoints.length) },
        ]}
      />
      <WarningSummary warnings={warnings} />
      {heightsM && <ElevationProfile heightsM={heightsM} />}
      {offTrail && (
        <AppText variant="caption" muted>{`Includes ${offTrail}, drawn dashed`}</AppText>
      )}
      {heightsM === null && <RouteDownloadOffer routes={[geometry]} purpose="to see the climb" />}
    </>
  );
}
