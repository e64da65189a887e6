import type { AppLifecycle } from '@Services/Lifecycle/AppLifecycle';

import { Emitter } from './Emitter';

export class FakeAppLifecycle implements AppLifecycle {
  private readonly resumes = new Emitter();
  private readonly pauses = new Emitter();
  readonly onResume = this.resumes.subscribe;
  readonly onPause = this.pauses.subscribe;
  private isResumed = true;

  isInForeground = (): boolean => this.isResumed;

  pause(): void {
    if (this.isResumed) {
      this.isResumed = false;
      this.pauses.emit();
    }
  }

  resume(): void {
    if (!this.isResumed) {
      this.isResumed = true;
      this.resumes.emit();
    }
  }

  /** Pauses the app while a system screen covers it, then restores the earlier state. */
  async runWhilePaused<T>(work: () => T | Promise<T>): Promise<T> {
    const wasResumed = this.isResumed;
    this.pause();
    const result = await work();
    if (wasResumed) {
      this.resume();
    }
    return result;
  }
}
