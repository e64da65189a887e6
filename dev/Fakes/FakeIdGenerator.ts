import type { IdGenerator } from '@Services/Id/IdGenerator';
import { createStore } from 'zustand/vanilla';

/** Returns sequential ids in UUID form. */
export class FakeIdGenerator implements IdGenerator {
  readonly state = createStore(() => ({ idCount: 0 }));

  createId = (): string => {
    const idCount = this.state.getState().idCount + 1;
    this.state.setState({ idCount });
    return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
  };
}
