import type { Orientation } from '@dev/Fakes/FakeDisplayService';
import type { Simulator } from '@dev/Simulator/simulator';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Choice, Row, Section, Toggle } from './Controls';
import { WallpaperChoice } from './WallpaperChoice';

export function DeviceSection({ simulator }: { simulator: Simulator }): ReactElement {
  const { device, settings } = simulator;
  const { physicalOrientation, orientationLock } = useStore(device.display.state);
  const { isOnline } = useStore(device.network.state);

  // Android also recreates the activity when the font size changes.
  const changeFontScale = (fontScale: number): void => {
    settings.setState({ fontScale });
    simulator.restartApp();
  };
  const reboot = (): void => {
    device.clock.reboot();
    simulator.restartApp();
  };

  return (
    <Section title="Device">
      <Toggle label="Network" isOn={isOnline} onChange={(isOn) => device.network.setOnline(isOn)} />
      <Choice<Orientation>
        label="Held in"
        options={{ Portrait: 'portrait', Landscape: 'landscape' }}
        value={physicalOrientation}
        onChange={(orientation) => device.display.rotate(orientation)}
      />
      {orientationLock !== 'free' && (
        <small className="secondary">Evenhour has locked the display to {orientationLock}.</small>
      )}
      <Choice
        label="Font size"
        options={{ '100%': 1, '130%': 1.3, '160%': 1.6 }}
        value={useStore(settings).fontScale}
        onChange={changeFontScale}
      />
      <WallpaperChoice device={device} />
      <Row label="App shortcut">
        <button onClick={() => device.quickActions.press('planner')}>Planner</button>
        <button onClick={() => device.quickActions.press('focusTimer')}>Timer</button>
      </Row>
      <Row>
        <button onClick={simulator.restartApp}>Restart app</button>
        <button onClick={reboot}>Reboot</button>
        <button onClick={() => device.backgroundTask.run()}>Background task</button>
      </Row>
    </Section>
  );
}
