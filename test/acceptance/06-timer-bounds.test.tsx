import { renderApp } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

const getDial = () => screen.getByRole('slider', { name: 'Session length' });

it.each([
  ['decrement', 5],
  ['increment', 120],
])('stops the picker after repeated %s actions at %i minutes', async (actionName, minutes) => {
  await renderApp({ route: ['Focus'] });

  for (let index = 0; index < 21; index += 1) {
    fireEvent(getDial(), 'accessibilityAction', { nativeEvent: { actionName } });
  }

  expect(getDial()).toHaveAccessibilityValue({ min: 5, max: 120, now: minutes });
});
