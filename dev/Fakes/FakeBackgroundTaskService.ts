import type { BackgroundTaskService } from '@Services/BackgroundTask/BackgroundTaskService';

import { Emitter } from './Emitter';

export class FakeBackgroundTaskService implements BackgroundTaskService {
  private readonly runs = new Emitter();
  readonly onRun = this.runs.subscribe;

  async run(): Promise<void> {
    await this.runs.emitAndWait();
  }
}
