import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Pass } from '@/common/about';
import { Button } from '@/components/buttons/Button';
import { Card } from '@/components/layout/Card';
import { EmptyState } from '@/components/layout/EmptyState';
import { FactRow } from '@/components/layout/FactRow';
import { PageScreen } from '@/components/layout/PageScreen';
import { AppText } from '@/components/text/AppText';
import { SPACE } from '@/constants/spacing';
import { useNow } from '@/hooks/app/useNow';
import { useOpenLink } from '@/hooks/app/useOpenLink';
import { useFeed } from '@/hooks/feed/useFeed';
import { formatDay } from '@/utils/format/dates';

export function PassScreen({ name }: { name?: string }): ReactNode {
  const pass = useFeed(({ about }) => about?.passes.find((known) => known.name === name));
  return (
    <PageScreen title="Pass">
      {pass ? (
        <PassFacts pass={pass} />
      ) : (
        <EmptyState
          icon="ticket-outline"
          title={name ?? 'Unknown pass'}
          message="We have no details of this pass. Look on the place’s web page, or ask its manager."
        />
      )}
    </PageScreen>
  );
}

function PassFacts({ pass }: { pass: Pass }): ReactNode {
  const now = useNow();
  const openLink = useOpenLink();
  const { url } = pass;
  return (
    <View style={styles.stack}>
      <Card>
        <AppText variant="sheetTitle" role="heading">
          {pass.name}
        </AppText>
        <AppText style={styles.summary}>{pass.summary}</AppText>
        <FactRow icon="calendar-range" label="When it is needed" value={pass.season} />
        {pass.price !== null && <FactRow icon="cash" label="Last price seen" value={pass.price} />}
      </Card>
      {pass.alternatives.length > 0 && (
        <Card style={styles.stack}>
          <AppText variant="rowTitle" role="heading">
            Which other permits count
          </AppText>
          {pass.alternatives.map((statement) => (
            <AppText key={statement}>{statement}</AppText>
          ))}
        </Card>
      )}
      {url !== null && (
        <Button label="Official page" icon="open-in-new" onPress={() => openLink(url)} />
      )}
      <AppText variant="caption" muted>
        {`As of ${formatDay(pass.asOf, now, 'UTC')}. Prices and dates change, so check before you go.`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACE.md },
  summary: { marginTop: SPACE.xs, marginBottom: SPACE.md },
});
