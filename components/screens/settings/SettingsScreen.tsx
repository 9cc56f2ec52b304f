import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/buttons/Button';
import { SegmentedControl } from '@/components/filters/SegmentedControl';
import { SwitchRow } from '@/components/inputs/SwitchRow';
import { Card } from '@/components/layout/Card';
import { PageScreen } from '@/components/layout/PageScreen';
import { SectionTitle } from '@/components/text/SectionTitle';
import { SPACE } from '@/constants/spacing';
import { useStores } from '@/context/AppContext';
import { useAppNavigation } from '@/hooks/screens/useAppNavigation';
import { CacheRow } from './CacheRow';
import { SyncRow } from './SyncRow';

export function SettingsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { change, ...settings } = useStore(useStores().settings);
  return (
    <PageScreen title="Settings">
      <SectionTitle>Units</SectionTitle>
      <Card>
        <SegmentedControl
          label="Units"
          options={[
            { value: 'automatic', label: 'Automatic' },
            { value: 'miles', label: 'Miles' },
            { value: 'kilometres', label: 'Kilometres' },
          ]}
          selected={settings.units}
          onSelect={(units) => change({ units })}
        />
      </Card>

      <SectionTitle>Theme</SectionTitle>
      <Card>
        <SegmentedControl
          label="Theme"
          options={[
            { value: 'automatic', label: 'Automatic' },
            { value: 'light', label: 'Light' },
            { value: 'dark', label: 'Dark' },
          ]}
          selected={settings.theme}
          onSelect={(theme) => change({ theme })}
        />
      </Card>

      <SectionTitle>Map</SectionTitle>
      <Card>
        <SwitchRow
          label="Show summer roads and trails"
          hint="The map opens with this layer on."
          isOn={settings.showsSummerLayer}
          onChange={(showsSummerLayer) => change({ showsSummerLayer })}
        />
      </Card>

      <SectionTitle>Data</SectionTitle>
      <Card style={styles.rows}>
        <SyncRow />
        <CacheRow />
      </Card>

      <Button
        label="About and data sources"
        icon="information-outline"
        emphasis="soft"
        onPress={() => navigation.navigate('About')}
        style={styles.about}
      />
    </PageScreen>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACE.lg },
  about: { marginTop: SPACE.xl },
});
