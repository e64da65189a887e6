import * as TextModule from '@Components/Text';
import { buildRule, buildSessionOptions } from '@test/factories/blocker';
import { pinApps } from '@test/factories/launcher';
import { buildTask, storeTasks } from '@test/factories/task';
import { renderApp } from '@test/renderApp';

const textSpy = jest.spyOn(TextModule, 'Text');

const listRenderedTexts = () => textSpy.mock.calls.map(([props]) => props.children);

function arrangeBusyHome(context) {
  pinApps(context, ['Phone', 'Video']);
  storeTasks(context.stores, [buildTask()]);
  context.stores.blockRules.upsert(buildRule());
}

describe('Home render count', () => {
  it('renders nothing within a minute', async () => {
    const app = await renderApp({ arrange: arrangeBusyHome });
    textSpy.mockClear();

    await app.advanceTime({ seconds: 59 });

    expect(listRenderedTexts()).toEqual([]);
  });

  it('renders only the clock, once, when the minute changes', async () => {
    const app = await renderApp({ arrange: arrangeBusyHome });
    textSpy.mockClear();

    await app.advanceTime({ minutes: 1 });

    expect(listRenderedTexts()).toEqual(['10:13', 'Tuesday, 12 January']);
  });

  it('renders nothing on a return from another app within the minute', async () => {
    const app = await renderApp({ arrange: arrangeBusyHome });
    await app.openApp('Mail');
    textSpy.mockClear();

    await app.pressHome();

    expect(listRenderedTexts()).toEqual([]);
  });

  it('renders only the countdown’s text each second of a session', async () => {
    const app = await renderApp({
      arrange: (context) => {
        arrangeBusyHome(context);
        context.stores.focus.startSession(buildSessionOptions());
      },
    });
    textSpy.mockClear();

    await app.advanceTime({ seconds: 1 });

    expect(listRenderedTexts()).toEqual(['24:59']);
  });
});
