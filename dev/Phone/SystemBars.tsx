import type { Simulator } from '@dev/Simulator/simulator';
import { createTimeFormatter } from '@Utils/createTimeFormatter';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import Bell from 'lucide-react-native/icons/bell';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Plane from 'lucide-react-native/icons/plane';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

export function StatusBar({ simulator }: { simulator: Simulator }): ReactElement {
  const { device, stores } = simulator;
  const clock = useStore(stores.clock);
  const isOnline = useStore(device.network.state, (state) => state.isOnline);
  const hasNotifications = useStore(device.notifications.state, ({ delivered }) =>
    delivered.some(({ isSilenced }) => !isSilenced),
  );
  const { digits } = createTimeFormatter(clock).formatTimeParts(clock.minute);

  // CSS draws the time from the attribute, so that a test's text query finds only the app's text.
  return (
    <div className="status-bar" aria-hidden data-time={digits}>
      {hasNotifications && <Bell size={14} />}
      <span className="spacer" />
      {isOnline ? <Wifi size={16} /> : <Plane size={16} />}
      <BatteryFull size={19} />
    </div>
  );
}

interface NavigationBarProps {
  simulator: Simulator;
  onOpenControls: () => void;
}

export function NavigationBar({ simulator, onOpenControls }: NavigationBarProps): ReactElement {
  return (
    <div className="navigation-bar">
      <button title="System back" onClick={simulator.pressBack}>
        <ChevronLeft size={15} />
      </button>
      <button title="System home" onClick={() => simulator.device.foreground.pressHome()}>
        <span className="home-indicator" />
      </button>
      <button title="Simulator controls" onClick={onOpenControls}>
        <SlidersHorizontal size={12} />
      </button>
    </div>
  );
}
