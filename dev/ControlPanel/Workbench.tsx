import { selectOrientation } from '@dev/Fakes/FakeDisplayService';
import { createSetupPath, takeSetupFromAddress } from '@dev/Simulator/phoneSetup';
import { type Simulator, SIMULATOR_READY_EVENT } from '@dev/Simulator/simulator';
import { type ReactElement, useEffect, useRef, useState, useSyncExternalStore } from 'react';

import { ControlPanel } from './ControlPanel';

function getInitialFramePath(): string {
  const setup = takeSetupFromAddress();
  return setup === null ? '/' : createSetupPath(setup);
}

/**
 * The desktop layout. The phone runs in a frame, so that the app's window dimensions and portals
 * are those of the phone.
 */
export function Workbench(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [framePath] = useState(getInitialFramePath);
  const [simulator, setSimulator] = useState<Simulator>();
  const display = simulator?.device.display.state;
  const orientation = useSyncExternalStore(
    (listener) => display?.subscribe(listener) ?? (() => undefined),
    () => (display === undefined ? 'portrait' : selectOrientation(display.getState())),
  );

  useEffect(() => {
    const readSimulator = (): void => setSimulator(frameRef.current?.contentWindow?.simulator);
    window.addEventListener(SIMULATOR_READY_EVENT, readSimulator);
    return () => window.removeEventListener(SIMULATOR_READY_EVENT, readSimulator);
  }, []);

  return (
    <main className="workbench">
      <iframe ref={frameRef} title="Phone" src={framePath} data-orientation={orientation} />
      {simulator === undefined ? (
        <div className="control-panel" />
      ) : (
        <ControlPanel simulator={simulator} />
      )}
    </main>
  );
}
