import type { ReactNode } from 'react';
import {
  ACTIVITY_LABELS,
  BUSINESS_SERVICE_LABELS,
  FACILITY_LABELS,
  GROOMING_LABELS,
  KIND_LABELS,
} from '@/common/labels';
import {
  ACTIVITIES,
  BUSINESS_SERVICES,
  FACILITIES,
  FEATURE_KINDS,
  GROOMING_TYPES,
} from '@/common/vocabulary';
import { SegmentedControl } from '@/components/filters/SegmentedControl';
import { SectionTitle } from '@/components/text/SectionTitle';
import {
  ACTIVITY_ICONS,
  BUSINESS_SERVICE_ICONS,
  FACILITY_ICONS,
  KIND_ICONS,
} from '@/constants/icons';
import type { FilterState } from '@/utils/filter/filterState';
import { ChipGroup } from './ChipGroup';
import { DayChips } from './DayChips';

const PASS_OPTIONS: { value: FilterState['pass']; label: string }[] = [
  { value: 'any', label: 'Any' },
  { value: 'required', label: 'Required' },
  { value: 'none', label: 'Not required' },
];

type FilterGroupsProps = { filter: FilterState; onChange(changes: Partial<FilterState>): void };

export function FilterGroups({ filter, onChange }: FilterGroupsProps): ReactNode {
  return (
    <>
      <ChipGroup
        title="Activity"
        options={ACTIVITIES}
        labels={ACTIVITY_LABELS}
        icons={ACTIVITY_ICONS}
        chosen={filter.activities}
        onChange={(activities) => onChange({ activities })}
      />
      <ChipGroup
        title="Facilities"
        options={FACILITIES}
        labels={FACILITY_LABELS}
        icons={FACILITY_ICONS}
        chosen={filter.facilities}
        onChange={(facilities) => onChange({ facilities })}
      />
      <SectionTitle>Pass</SectionTitle>
      <SegmentedControl
        label="Pass"
        options={PASS_OPTIONS}
        selected={filter.pass}
        onSelect={(pass) => onChange({ pass })}
      />
      <ChipGroup
        title="Business services"
        options={BUSINESS_SERVICES}
        labels={BUSINESS_SERVICE_LABELS}
        icons={BUSINESS_SERVICE_ICONS}
        chosen={filter.businessServices}
        onChange={(businessServices) => onChange({ businessServices })}
      />
      <DayChips chosen={filter.days} onChange={(days) => onChange({ days })} />
      <ChipGroup
        title="Grooming type"
        options={GROOMING_TYPES}
        labels={GROOMING_LABELS}
        chosen={filter.groomingTypes}
        onChange={(groomingTypes) => onChange({ groomingTypes })}
      />
      <ChipGroup
        title="Feature kind"
        options={FEATURE_KINDS}
        labels={KIND_LABELS}
        icons={KIND_ICONS}
        chosen={filter.kinds}
        onChange={(kinds) => onChange({ kinds })}
      />
    </>
  );
}
