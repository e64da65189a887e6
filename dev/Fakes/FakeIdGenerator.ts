import type { IdGenerator } from '@Services/Id/IdGenerator';
import { createStore } from 'zustand/vanilla';

/** Returns sequential ids in UUID form. */
export class FakeIdGenerator implements IdGenerator {
  readonly state = createStore(() => ({ deviceNumber: 0, idCount: 0 }));

  /** Devices that share a server need different 32-bit numbers, so that their ids differ. */
  setDeviceNumber(deviceNumber: number): void {
    this.state.setState({ deviceNumber });
  }

  createId = (): string => {
    this.state.setState(({ idCount }) => ({ idCount: idCount + 1 }));
    const { deviceNumber, idCount } = this.state.getState();
    const prefix = deviceNumber.toString(16).padStart(8, '0');
    return `${prefix}-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
  };
}
