import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { FAULT_LABELS } from '@/dev/feed/faults';
import { formatCoordinates } from '@/utils/format/phrases';
import { effects } from './effects';
import { flipSwitches } from './feed';
import { leaveAndReturn, pressBack } from './standIns/appState';
import { type Switches, switches } from './switches';

const LOCATION_LABELS: Record<Switches['location'], string> = {
  ask: 'Not asked yet',
  granted: 'Granted',
  approximate: 'Approximate',
  denied: 'Denied',
  off: 'Switched off',
};

export function SwitchPanel(): ReactNode {
  const state = useStore(switches);
  const { keepAwake, gpsWatchers, haptics, openedLinks, sharedTexts, settingsOpened } =
    useStore(effects);
  return (
    <aside className="panel">
      <strong>The pretended phone</strong>
      <label>
        Airplane mode
        <input
          type="checkbox"
          checked={state.airplaneMode}
          onChange={({ target }) => flipSwitches({ airplaneMode: target.checked })}
        />
      </label>
      <Choice
        label="Feed"
        labels={FAULT_LABELS}
        value={state.feedFault}
        onChange={(feedFault) => flipSwitches({ feedFault })}
      />
      <Choice
        label="Location"
        labels={LOCATION_LABELS}
        value={state.location}
        onChange={(location) => flipSwitches({ location })}
      />
      <label>
        Position
        <input
          defaultValue={formatCoordinates(state.position)}
          onBlur={({ target }) => moveTo(target.value)}
        />
      </label>
      <label>
        Free MB
        <input
          type="number"
          defaultValue={state.freeMb}
          onBlur={({ target }) => flipSwitches({ freeMb: Number(target.value) })}
        />
      </label>
      <label>
        Largest text
        <input
          type="checkbox"
          checked={state.textScale > 1}
          onChange={({ target }) => setTextScale(target.checked ? 2 : 1)}
        />
      </label>
      <button onClick={pressBack}>Press Android’s Back</button>
      <button onClick={leaveAndReturn}>Leave the app and return</button>
      <span>Kept awake for: {keepAwake.join(', ') || 'nothing'}</span>
      <span>GPS: {gpsWatchers > 0 ? 'in use' : 'idle'}</span>
      <span>Last haptic: {haptics.at(-1) ?? 'none'}</span>
      <a href={openedLinks.at(-1)} target="_blank" rel="noreferrer">
        Last link: {openedLinks.at(-1) ?? 'none'}
      </a>
      <span>Last shared: {sharedTexts.at(-1) ?? 'nothing'}</span>
      <span>Last Settings page: {settingsOpened.at(-1) ?? 'none'}</span>
    </aside>
  );
}

function moveTo(coordinates: string): void {
  const [lat, lon] = coordinates.split(',').map(Number);
  if (Number.isFinite(lat) && Number.isFinite(lon)) switches.setState({ position: [lon, lat] });
}

function setTextScale(textScale: number): void {
  switches.setState({ textScale });
  location.reload();
}

type ChoiceProps<Value extends string> = {
  label: string;
  labels: Record<Value, string>;
  value: Value;
  onChange(value: Value): void;
};

function Choice<Value extends string>({
  label,
  labels,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <label>
      {label}
      <select value={value} onChange={({ target }) => onChange(target.value as Value)}>
        {Object.entries<string>(labels).map(([option, optionLabel]) => (
          <option key={option} value={option}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}
