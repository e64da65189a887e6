import { createStore } from 'zustand/vanilla';

export class FakeNetwork {
  readonly state = createStore(() => ({ isOnline: true }));

  isOnline(): boolean {
    return this.state.getState().isOnline;
  }

  setOnline(isOnline: boolean): void {
    this.state.setState({ isOnline });
  }
}
