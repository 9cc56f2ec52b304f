import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Card } from '@/components/layout/Card';
import { PageScreen } from '@/components/layout/PageScreen';
import { AppText } from '@/components/text/AppText';
import { SectionTitle } from '@/components/text/SectionTitle';
import { SPACE } from '@/constants/spacing';
import { useServices } from '@/context/AppContext';
import { useFeed } from '@/hooks/feed/useFeed';
import { SourceList } from './SourceList';

export function AboutScreen(): ReactNode {
  const { appVersion } = useServices();
  const sources = useFeed((feed) => feed.about?.sources) ?? [];
  return (
    <PageScreen title="About">
      <Card style={styles.brand}>
        <Image source={require('@/assets/icons/splash.png')} aria-hidden style={styles.logo} />
        <View>
          <AppText variant="sheetTitle">Snowblaze</AppText>
          <AppText muted>Version {appVersion}</AppText>
        </View>
      </Card>

      <SectionTitle>Safety</SectionTitle>
      <Card>
        <AppText>
          “Open” means that no closure is listed. It does not mean safe, groomed or plowed, and a
          sign on the ground overrules this map. Read the avalanche forecast, and carry a paper map
          and a spare battery.
        </AppText>
      </Card>

      <SectionTitle>Privacy</SectionTitle>
      <Card>
        <AppText>
          There is no account and no tracking. Your position, tours, saved places and notes stay on
          this phone and in its backup. Our server sees only which regions and parts of the map you
          ask for.
        </AppText>
      </Card>

      <SourceList
        title="Where closures come from"
        sources={sources.filter((source) => source.givesClosures)}
        note="Snowblaze also adds closures that it learns of. Any other closure is not shown."
      />
      <SourceList
        title="Other data sources"
        sources={sources.filter((source) => !source.givesClosures)}
        note={
          sources.length > 0
            ? 'Not every trail and road is on record. A blank on the map may still hold some.'
            : 'The sources are listed after the first sync.'
        }
      />
    </PageScreen>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.md },
  logo: { width: 64, height: 64 },
});
