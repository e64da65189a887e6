import { THEMES } from '@Constants/theme';
import type { FakeDevice } from '@dev/Fakes/createFakeDevice';
import type { BlockScreen } from '@dev/Fakes/FakeForeground';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import { describeBlockScreen } from './describeBlockScreen';

interface BlockOverlayProps {
  device: FakeDevice;
  screen: BlockScreen;
}

/** Stands in for the native block activity. */
export function BlockOverlay({ device, screen }: BlockOverlayProps): ReactElement {
  useStore(device.clock.state);
  const { categoryColors } = THEMES[useColorScheme() === 'dark' ? 'dark' : 'light'];
  const { title, reason, unlock, nextTask } = describeBlockScreen(device, screen);

  return (
    <section className="system-screen block-overlay" aria-label="Block screen">
      <div className="block-message">
        <div className="block-icon">
          <Hourglass size={36} strokeWidth={1.8} />
        </div>
        <h1>{title}</h1>
        <p className="secondary">{reason}</p>
        <p className="secondary">{unlock}</p>
        {nextTask !== null && (
          <div className="block-next-task">
            <i style={{ background: categoryColors[nextTask.category] }} />
            <div>
              <small className="secondary">Next on your plan</small>
              <p>
                <b>{nextTask.title}</b> {nextTask.startText}
              </p>
            </div>
          </div>
        )}
      </div>
      {screen.target.type === 'shortForm' && (
        <button
          className="large block-return"
          onClick={() => device.foreground.openApp(screen.app)}
        >
          Back to {screen.app.label}
        </button>
      )}
      <button className="primary large" onClick={() => device.foreground.pressHome()}>
        Go home
      </button>
    </section>
  );
}
