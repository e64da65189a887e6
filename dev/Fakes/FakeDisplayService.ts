import type { DisplayService, OrientationLock } from '@Services/Display/DisplayService';
import { createStore } from 'zustand/vanilla';

export type Orientation = 'portrait' | 'landscape';

interface DisplayState {
  orientationLock: OrientationLock;
  /** How the user holds the phone. */
  physicalOrientation: Orientation;
  systemBarStyle: 'light' | 'dark';
  isFullScreen: boolean;
}

export function selectOrientation(state: DisplayState): Orientation {
  return state.orientationLock === 'free' ? state.physicalOrientation : state.orientationLock;
}

export class FakeDisplayService implements DisplayService {
  readonly state = createStore<DisplayState>(() => ({
    orientationLock: 'free',
    physicalOrientation: 'portrait',
    systemBarStyle: 'light',
    isFullScreen: false,
  }));

  setOrientationLock = (orientationLock: OrientationLock): void =>
    this.state.setState({ orientationLock });

  setSystemBarStyle = (systemBarStyle: 'light' | 'dark'): void =>
    this.state.setState({ systemBarStyle });

  setFullScreen = (isFullScreen: boolean): void => this.state.setState({ isFullScreen });

  rotate(physicalOrientation: Orientation): void {
    this.state.setState({ physicalOrientation });
  }

  /** Returns the orientation that is drawn, after the lock is applied. */
  getOrientation(): Orientation {
    return selectOrientation(this.state.getState());
  }
}
