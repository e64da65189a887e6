import type { FakeDevice } from '@dev/Fakes/createFakeDevice';
import { createInstalledApp, WORK_PROFILE_SERIAL } from '@dev/Fakes/placeholderApps';
import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { Row, Section, Toggle } from './Controls';

export function AppsSection({ device }: { device: FakeDevice }): ReactElement {
  const { installedApps, foreground } = device;
  const { apps, unavailableProfileSerials } = useStore(installedApps.state);
  const [selectedLabel, setSelectedLabel] = useState('Video');
  const selectedApp = apps.find(({ label }) => label === selectedLabel) ?? apps[0];
  const labels = apps.map(({ label }) => label).sort();

  const installApp = (form: FormData): void => {
    const label = (form.get('label') as string).trim();
    if (label !== '' && !labels.includes(label)) {
      installedApps.install(createInstalledApp(label));
      setSelectedLabel(label);
    }
  };

  return (
    <Section title="Other apps">
      {selectedApp !== undefined && (
        <Row>
          <select
            className="spacer"
            aria-label="Installed app"
            value={selectedApp.label}
            onChange={(event) => setSelectedLabel(event.target.value)}
          >
            {labels.map((label) => (
              <option key={label}>{label}</option>
            ))}
          </select>
          <button onClick={() => foreground.openApp(selectedApp)}>Open</button>
          <button onClick={() => installedApps.uninstall(selectedApp)}>Uninstall</button>
        </Row>
      )}
      <form className="control-row" action={installApp}>
        <input className="spacer" name="label" aria-label="New app" placeholder="New app" />
        <button>Install</button>
      </form>
      <Toggle
        label="Work profile paused"
        isOn={unavailableProfileSerials.length > 0}
        onChange={(isOn) => installedApps.setUnavailableProfiles(isOn ? [WORK_PROFILE_SERIAL] : [])}
      />
    </Section>
  );
}
