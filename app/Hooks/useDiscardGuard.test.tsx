import { Button } from '@Components/Button';
import { pressByRole } from '@test/interactions/controls';
import { renderScreen } from '@test/renderScreen';

import { useDiscardGuard } from './useDiscardGuard';

function renderEditor({ hasChanges }) {
  return renderScreen(function Editor() {
    return <Button label="Save" onPress={useDiscardGuard(hasChanges)} />;
  });
}

it('lets Back close a screen without changes', async () => {
  const app = await renderEditor({ hasChanges: false });

  await app.pressBack();

  expect(app.getRouteName()).toBe('Home');
});

it.each([
  ['Keep editing', 'About'],
  ['Discard', 'Home'],
])('after "%s" the route is %s', async (label, expectedRouteName) => {
  const app = await renderEditor({ hasChanges: true });
  await app.pressBack();

  await pressByRole('button', label);

  expect(app.getRouteName()).toBe(expectedRouteName);
});

it('does not delay the Home event', async () => {
  const app = await renderEditor({ hasChanges: true });

  await app.pressHome();

  expect(app.getRouteName()).toBe('Home');
});

it('closes without asking after a save', async () => {
  const app = await renderEditor({ hasChanges: true });

  await pressByRole('button', 'Save');

  expect(app.getRouteName()).toBe('Home');
});
