import './phone.css';

import { ControlPanel } from '@dev/ControlPanel/ControlPanel';
import { type Simulator, SIMULATOR_READY_EVENT } from '@dev/Simulator/simulator';
import { type ReactElement, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { App } from '../../App';
import { BlockOverlay } from './BlockOverlay';
import { SystemDialogs } from './Dialogs/SystemDialogs';
import { PlaceholderApp } from './PlaceholderApp';
import { NavigationBar, StatusBar } from './SystemBars';

/** Fills the window with the real app, and draws what Android would draw around and over it. */
export function SimulatedPhone({ simulator }: { simulator: Simulator }): ReactElement {
  const { device, runtime, navigationRef } = simulator;
  const screen = useStore(device.foreground.state);
  const wallpaperName = useStore(device.wallpaper.state, (state) => state.name);
  const { systemBarStyle, isFullScreen } = useStore(device.display.state);
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const isAppCovered = screen.type !== 'launcher';

  useEffect(() => {
    window.simulator = simulator;
    window.parent.dispatchEvent(new Event(SIMULATOR_READY_EVENT));
  }, [simulator]);

  return (
    <div
      className="phone"
      data-wallpaper={wallpaperName}
      data-bar-style={isAppCovered ? 'theme' : systemBarStyle}
      data-full-screen={isFullScreen && !isAppCovered}
    >
      <div className="phone-app" aria-hidden={isAppCovered} inert={isAppCovered}>
        <App runtime={runtime} navigationRef={navigationRef} />
      </div>
      {screen.type === 'app' && <PlaceholderApp device={device} screen={screen} />}
      {screen.type === 'block' && <BlockOverlay device={device} screen={screen} />}
      <StatusBar simulator={simulator} />
      <NavigationBar simulator={simulator} onOpenControls={() => setIsPanelOpen(true)} />
      {isPanelOpen && <ControlPanel simulator={simulator} onClose={() => setIsPanelOpen(false)} />}
      <SystemDialogs device={device} />
    </div>
  );
}
