import { buildTask } from '@test/factories/task';
import { pressButton, pressByRole } from '@test/interactions/controls';
import { renderPlan } from '@test/interactions/planner';
import { screen } from '@testing-library/react-native';

const WALK = buildTask({ title: 'Walk', category: 'GENERAL', startMinute: 480, notes: 'private' });
const REVIEW = buildTask({ title: 'Design review' });

async function openShareSheet(tasks = [WALK, REVIEW]) {
  const app = await renderPlan(tasks);
  await pressButton('Share plan');
  return app;
}

describe('the share sheet', () => {
  it('shares the day as text, without notes', async () => {
    const { device } = await openShareSheet();

    await pressButton('Share as text');

    expect(device.share.sharedTexts).toEqual([
      'My plan for Tuesday, 12 January\n\n08:00 – 09:00  Walk (General)\n11:00 – 12:00  Design review (Work)',
    ]);
  });

  it('leaves an unticked task out of the calendar file', async () => {
    const { device } = await openShareSheet();
    await pressByRole('checkbox', /Walk/);

    await pressButton('Share as calendar file');

    expect(device.share.sharedFiles[0].content.match(/^SUMMARY:.*/gm)).toEqual([
      'SUMMARY:Design review',
    ]);
  });

  it('starts with a skipped task unticked', async () => {
    await openShareSheet([{ ...WALK, status: 'skipped' }, REVIEW]);

    expect(screen.getByRole('checkbox', { name: /Walk/ })).not.toBeChecked();
  });

  it('cannot share when no task is ticked', async () => {
    await openShareSheet([WALK]);

    await pressByRole('checkbox', /Walk/);

    expect(screen.getByRole('button', { name: 'Share as text' })).toBeDisabled();
  });

  it('says that an empty day has nothing to share', async () => {
    await openShareSheet([]);

    expect(screen.getByText('Nothing to share yet')).toBeOnTheScreen();
  });
});
