import { captureScene } from '../support/captureScene';

captureScene('simulator-other-app', { dataSet: 'empty' }, ({ phone }) => phone.openApp('Video'));

captureScene('simulator-controls', {}, ({ page }) => page.getByTitle('Simulator controls').click());

captureScene('simulator-permission-dialog', { route: ['Plan'] }, ({ phone }) =>
  phone.evaluate(({ device }) => void device.permissions.request('usage')),
);

captureScene('block-overlay', {}, async ({ phone }) => {
  await phone.evaluate(({ device }) =>
    device.blockEnforcer.setPolicy({
      ...device.blockEnforcer.policy,
      entries: [
        {
          target: { type: 'app', packageName: 'com.example.feed' },
          window: { type: 'always' },
          dailyLimitMinutes: 30,
          reason: 'limit',
          taskTitle: null,
        },
      ],
      upcomingTasks: [
        {
          title: 'Design review',
          category: 'WORK',
          date: '2027-01-12',
          startMinute: 660,
          durationMinutes: 60,
        },
      ],
    }),
  );
  await phone.openApp('Feed');
});
