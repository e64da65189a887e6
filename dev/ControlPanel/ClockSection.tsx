import type { Simulator } from '@dev/Simulator/simulator';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@Domain/Time/units';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Row, Section, Toggle } from './Controls';

const STEPS_MS = {
  '1 min': MS_PER_MINUTE,
  '10 min': 10 * MS_PER_MINUTE,
  '1 hour': MS_PER_HOUR,
  '1 day': MS_PER_DAY,
};

const TIME_ZONES = ['Europe/Berlin', 'Europe/London', 'America/New_York', 'Asia/Tokyo', 'UTC'];

export function ClockSection({ simulator }: { simulator: Simulator }): ReactElement {
  const { clock } = simulator.device;
  const { isClockRunning } = useStore(simulator.settings);
  const { date, minute, timeZone, uses24HourClock } = useStore(simulator.stores.clock);
  const localTime = new Date(Date.parse(date) + minute * MS_PER_MINUTE).toISOString().slice(0, 16);

  return (
    <Section title="Clock">
      <Toggle
        label="Runs in real time"
        isOn={isClockRunning}
        onChange={(isOn) => simulator.settings.setState({ isClockRunning: isOn })}
      />
      <Row label="Skip">
        {Object.entries(STEPS_MS).map(([label, durationMs]) => (
          <button key={label} onClick={() => simulator.advanceTime(durationMs)}>
            {label}
          </button>
        ))}
      </Row>
      <Row label="Set to">
        <input
          key={localTime}
          type="datetime-local"
          aria-label="Date and time"
          defaultValue={localTime}
          onBlur={({ target: { value } }) => {
            if (value !== '' && value !== localTime) {
              clock.setWallClock(value);
            }
          }}
          onKeyDown={({ key, currentTarget }) => key === 'Enter' && currentTarget.blur()}
        />
      </Row>
      <Row label="Time zone">
        <select
          aria-label="Time zone"
          value={timeZone}
          onChange={(event) => clock.setTimeZone(event.target.value)}
        >
          {[...new Set([...TIME_ZONES, timeZone])].map((zone) => (
            <option key={zone}>{zone}</option>
          ))}
        </select>
      </Row>
      <Toggle
        label="24-hour format"
        isOn={uses24HourClock}
        onChange={(isOn) => clock.setFormatSettings({ uses24HourClock: isOn })}
      />
    </Section>
  );
}
