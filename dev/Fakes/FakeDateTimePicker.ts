import type { IsoDate } from '@Domain/Time/types';
import type { DateTimePicker } from '@Services/DateTimePicker/DateTimePicker';

import { FakeDialog } from './FakeDialog';

/** Both dialogs are cancelled unless a response is set. */
export class FakeDateTimePicker implements DateTimePicker {
  readonly dateDialog = new FakeDialog<IsoDate, IsoDate | null>(null);
  readonly timeDialog = new FakeDialog<number, number | null>(null);

  pickDate = (initialDate: IsoDate): Promise<IsoDate | null> => this.dateDialog.show(initialDate);

  pickTime = (initialMinute: number): Promise<number | null> => this.timeDialog.show(initialMinute);
}
