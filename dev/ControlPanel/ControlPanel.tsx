import './controlPanel.css';

import { FRESH_INSTALL_SETUP, SAMPLE_SETUP } from '@dev/Simulator/phoneSetup';
import type { Simulator } from '@dev/Simulator/simulator';
import { PERMISSION_KEYS } from '@Domain/Launcher/permission';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { AppsSection } from './AppsSection';
import { ClockSection } from './ClockSection';
import { Row, Section, Toggle } from './Controls';
import { DeviceSection } from './DeviceSection';
import { NotificationList } from './NotificationList';
import { PERMISSION_LABELS } from './permissionLabels';

const CHAT_MESSAGE = { appLabel: 'Chat', title: 'New message', body: 'Lunch at one?' };

interface ControlPanelProps {
  simulator: Simulator;
  /** Given when the panel covers the phone. */
  onClose?: () => void;
}

export function ControlPanel({ simulator, onClose }: ControlPanelProps): ReactElement {
  const { device } = simulator;
  const grants = useStore(device.permissions.state);

  return (
    <aside className="control-panel" aria-label="Simulated phone">
      <header className="control-row">
        <h2 className="spacer">Simulated phone</h2>
        {onClose === undefined ? (
          <>
            <button onClick={simulator.pressBack}>Back</button>
            <button onClick={() => device.foreground.pressHome()}>Home</button>
          </>
        ) : (
          <button onClick={onClose}>Close</button>
        )}
      </header>
      <div className="control-sections">
        <Section title="Erase and start with">
          <Row>
            <button onClick={() => simulator.reset(SAMPLE_SETUP)}>Sample data</button>
            <button onClick={() => simulator.reset({ usesRealTime: true })}>No data</button>
            <button onClick={() => simulator.reset(FRESH_INSTALL_SETUP)}>Fresh install</button>
          </Row>
        </Section>
        <ClockSection simulator={simulator} />
        <DeviceSection simulator={simulator} />
        <Section title="Permissions">
          {PERMISSION_KEYS.map((key) => (
            <Toggle
              key={key}
              label={PERMISSION_LABELS[key]}
              isOn={grants[key]}
              onChange={(isOn) => device.permissions.setGranted(key, isOn)}
            />
          ))}
        </Section>
        <AppsSection device={device} />
        <Section title="Notification shade">
          <NotificationList device={device} onOpen={onClose} />
          <Row>
            <button onClick={() => device.notifications.postFromOtherApp(CHAT_MESSAGE)}>
              Receive a chat message
            </button>
          </Row>
        </Section>
      </div>
    </aside>
  );
}
