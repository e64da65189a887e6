import { buildSessionOptions } from '@test/factories/blocker';
import { addForecastWidget } from '@test/factories/launcher';
import { pressByRole, runAccessibilityAction } from '@test/interactions/controls';
import { renderApp, runAndSettle } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

const renderPanel = (options = {}) => renderApp({ route: ['WidgetPanel'], ...options });

const renderWithWidgets = (...kinds) =>
  renderPanel({
    arrange: ({ stores }) => kinds.forEach((kind) => stores.widgets.addBuiltInWidget({ kind })),
  });

const getKinds = ({ stores }) => stores.widgets.getState().map((widget) => widget.kind);

const typeNote = (text) => fireEvent.changeText(screen.getByLabelText('Scratchpad'), text);

async function addWidget(name) {
  await pressByRole('button', 'Add a widget');
  await pressByRole('button', name);
}

it('returns to Home on a swipe left', async () => {
  const app = await renderPanel();

  await runAndSettle(() =>
    fireGestureHandler(getByGestureTestId('widgetPanelSwipe'), [{ translationX: -120 }]),
  );

  expect(app.getRouteName()).toBe('Home');
});

describe('built-in widgets', () => {
  it.each([
    ['Analogue clock', '12 January · week 2'],
    ['Digital clock', '10:12'],
    ['Word clock', 'Ten past ten'],
    ['Day progress', '13h 48m left today'],
    ['Focus today', 'Start 25 min'],
  ])('adds "%s", which shows "%s"', async (name, expectedText) => {
    await renderPanel();

    await addWidget(name);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('does not offer a second scratchpad', async () => {
    await renderWithWidgets('scratchpad');

    await pressByRole('button', 'Add a widget');

    expect(screen.getByRole('button', { name: 'Scratchpad' })).toBeDisabled();
  });

  it('shows the empty state after the last widget is removed', async () => {
    await renderWithWidgets('scratchpad');
    await pressByRole('button', 'Edit');

    await pressByRole('button', 'Remove Scratchpad');

    expect(screen.getByText('Add a widget')).toBeOnTheScreen();
  });

  it('reorders through an accessibility action', async () => {
    const app = await renderWithWidgets('focusPreview', 'scratchpad');
    await pressByRole('button', 'Edit');

    await runAccessibilityAction('Reorder Scratchpad', 'moveUp');

    expect(getKinds(app)).toEqual(['scratchpad', 'focusPreview']);
  });

  it('leaves edit mode on Back', async () => {
    const app = await renderWithWidgets('scratchpad');
    await pressByRole('button', 'Edit');

    await app.pressBack();

    expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
  });
});

describe('focus preview', () => {
  it('starts a session', async () => {
    const app = await renderWithWidgets('focusPreview');

    await pressByRole('button', 'Start 25 min');

    expect(app.stores.focus.getState()).toMatchObject({ type: 'session', plannedMinutes: 25 });
  });

  it('adds a completed session to today', async () => {
    const app = await renderWithWidgets('focusPreview');
    await runAndSettle(() => app.stores.focus.startSession(buildSessionOptions()));

    await app.advanceTime({ minutes: 25 });

    expect(screen.getByLabelText(/Monday 0m, Tuesday 25m$/)).toBeOnTheScreen();
  });
});

describe('scratchpad', () => {
  it('keeps text that was typed just before Home is pressed and the process ends', async () => {
    const app = await renderWithWidgets('scratchpad');
    typeNote('Oat milk');

    await app.pressHome();
    await app.restart(['WidgetPanel']);

    expect(screen.getByLabelText('Scratchpad')).toHaveDisplayValue('Oat milk');
  });

  it('names the limit and keeps the text when 10,001 characters are pasted', async () => {
    await renderWithWidgets('scratchpad');
    typeNote('Oat milk');

    typeNote('a'.repeat(10_001));

    expect(screen.getByRole('alert')).toHaveTextContent(/up to 10,000 characters/);
    expect(screen.getByLabelText('Scratchpad')).toHaveDisplayValue('Oat milk');
  });

  it('accepts 10,000 emoji', async () => {
    const { stores } = await renderWithWidgets('scratchpad');

    typeNote('🍋'.repeat(10_000));

    expect(stores.scratchNote.getState().text).toHaveLength(20_000);
  });
});

describe('scratchpad after a failed save', () => {
  async function renderUnsavedNote() {
    const app = await renderWithWidgets('scratchpad');
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    app.device.storage.failFromWrite(1);
    typeNote('Oat milk');
    app.device.storage.stopFailing();
    return app;
  }

  it('keeps the text in the field', async () => {
    await renderUnsavedNote();

    expect(screen.getByText('Not saved')).toBeOnTheScreen();
    expect(screen.getByLabelText('Scratchpad')).toHaveDisplayValue('Oat milk');
  });

  it('still has the text when the panel is opened again', async () => {
    const app = await renderUnsavedNote();
    await app.pressHome();

    await app.navigate('WidgetPanel');

    expect(screen.getByLabelText('Scratchpad')).toHaveDisplayValue('Oat milk');
  });

  it('saves the text on a retry', async () => {
    const { stores } = await renderUnsavedNote();

    await pressByRole('button', 'Save again');

    expect(stores.scratchNote.getState().text).toBe('Oat milk');
  });
});

describe('system widgets', () => {
  it('binds the chosen provider', async () => {
    const app = await renderPanel();

    await addWidget('Forecast');

    expect(app.stores.widgets.getState()).toMatchObject([{ label: 'Forecast', heightDp: 110 }]);
    expect(app.device.systemWidgets.listAllocatedIds()).toEqual([1]);
  });

  it('adds no entry and leaks no id when binding is cancelled', async () => {
    const app = await renderPanel();
    app.device.systemWidgets.bindDialog.setNextResponse(false);

    await addWidget('Forecast');

    expect(getKinds(app)).toEqual([]);
    expect(app.device.systemWidgets.listAllocatedIds()).toEqual([]);
  });

  it('makes a widget taller', async () => {
    const { stores } = await renderPanel({ arrange: addForecastWidget });
    await pressByRole('button', 'Edit');

    await pressByRole('button', 'Make Forecast taller');

    expect(stores.widgets.getState()).toMatchObject([{ heightDp: 150 }]);
  });

  it.each([
    ['Remove', []],
    ['Cancel', [1]],
  ])('answers a removal with "%s", which leaves the ids %j', async (answer, expectedIds) => {
    const { device } = await renderPanel({ arrange: addForecastWidget });
    await pressByRole('button', 'Edit');
    await pressByRole('button', 'Remove Forecast');

    await pressByRole('button', answer);

    expect(device.systemWidgets.listAllocatedIds()).toEqual(expectedIds);
  });

  it('removes the placeholder of an uninstalled provider', async () => {
    const app = await renderPanel({ arrange: addForecastWidget });
    const { systemWidgets, installedApps } = app.device;
    await runAndSettle(() => {
      systemWidgets.uninstallProvider('weather');
      installedApps.uninstall(installedApps.getApp('Weather'));
    });

    await pressByRole('button', 'Remove');

    expect(getKinds(app)).toEqual([]);
  });

  it('binds a restored widget again', async () => {
    const { stores, device } = await renderPanel({ arrange: addForecastWidget });
    const { widgetBindings, ...backup } = stores.database.readSnapshot();
    await runAndSettle(() => stores.database.replaceSnapshot(backup));

    await pressByRole('button', 'Set up again');

    expect(device.systemWidgets.listAllocatedIds()).toEqual([2]);
    expect(screen.queryByText('Set up again')).not.toBeOnTheScreen();
  });
});
