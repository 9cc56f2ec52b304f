import type { ReactNode } from 'react';
import type { Position } from '@/common/geometry';
import { FeatureRow } from '@/components/features/FeatureRow';
import { AppText } from '@/components/text/AppText';
import { useNow } from '@/hooks/app/useNow';
import { useShowFeature } from '@/hooks/finder/useShowFeature';
import { formatEventTime } from '@/utils/events/eventWording';
import { hasEnded } from '@/utils/events/hasEnded';
import type { FeatureSummary } from '@/utils/features/featureSummary';
import { joinFacts } from '@/utils/format/phrases';

type ListedPlaceRowProps = { summary: FeatureSummary; from: Position };

/** A saved place whose feature is on the phone. An event stays here after it has left the map. */
export function ListedPlaceRow({ summary, from }: ListedPlaceRowProps): ReactNode {
  const now = useNow();
  const showFeature = useShowFeature();
  const { id, event, timeZone } = summary;

  return (
    <FeatureRow summary={summary} from={from} onPress={() => showFeature(id)}>
      {event && (
        <AppText variant="captionStrong">
          {joinFacts([hasEnded(event, now) && 'Ended', formatEventTime(event, now, timeZone)])}
        </AppText>
      )}
    </FeatureRow>
  );
}
