import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { SegmentedControl } from '@/components/filters/SegmentedControl';
import { SwitchRow } from '@/components/inputs/SwitchRow';
import { Card } from '@/components/layout/Card';
import { PageScreen } from '@/components/layout/PageScreen';
import { SectionTitle } from '@/components/text/SectionTitle';
import { useStores } from '@/context/AppContext';

export function SettingsScreen(): ReactNode {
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
    </PageScreen>
  );
}
