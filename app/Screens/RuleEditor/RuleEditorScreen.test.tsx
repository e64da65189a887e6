import { buildRule, VIDEO_APP } from '@test/factories/blocker';
import { pressByRole } from '@test/interactions/controls';
import { confirmPhrase } from '@test/interactions/strictMode';
import { renderApp } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

const LIMIT_RULE = buildRule({ dailyLimitMinutes: 30 });

function renderEditor(params, { rules = [], strictMode = false } = {}) {
  return renderApp({
    route: ['RuleEditor', params],
    arrange: ({ stores }) => {
      stores.blockRules.save(rules);
      stores.blocker.setStrictMode(strictMode);
    },
  });
}

const enterLimit = (text) => fireEvent.changeText(screen.getByLabelText('Minutes a day'), text);

describe('a new rule', () => {
  it('limits the chosen app', async () => {
    const app = await renderEditor();
    await pressByRole('button', 'Choose an app');
    await pressByRole('radio', 'Bank');
    enterLimit('20');

    await pressByRole('button', 'Save rule');

    expect(app.stores.blockRules.getState()).toMatchObject([
      { target: { packageName: 'com.example.bank' }, dailyLimitMinutes: 20, enabled: true },
    ]);
  });

  it('blocks a short-form surface on a schedule', async () => {
    const app = await renderEditor();
    await pressByRole('radio', 'Short videos');
    await pressByRole('radio', /^Instagram Reels/);
    await pressByRole('radio', 'Schedule');
    await pressByRole('radio', 'Block completely');
    app.device.dateTimePicker.timeDialog.setNextResponse(1260);
    await pressByRole('button', /From/);

    await pressByRole('button', 'Save rule');

    expect(app.stores.blockRules.getState()).toMatchObject([
      {
        target: { type: 'shortForm', surface: 'reels' },
        dailyLimitMinutes: null,
        scheduleStart: 1260,
        scheduleEnd: 420,
      },
    ]);
  });

  it('needs an app', async () => {
    await renderEditor();

    await pressByRole('button', 'Save rule');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose the app that this rule is for');
  });

  it('reports a refused save, since the invalid field may be scrolled out of view', async () => {
    await renderEditor();

    await pressByRole('button', 'Save rule');

    expect(screen.getByText('The rule isn’t complete yet.')).toBeOnTheScreen();
  });

  it('names the range of an invalid limit', async () => {
    await renderEditor({ packageName: VIDEO_APP.packageName });
    enterLimit('0');

    await pressByRole('button', 'Save rule');

    expect(screen.getByRole('alert')).toHaveTextContent(/from 1 to 720/);
  });

  it('does not offer an exempt app', async () => {
    await renderEditor();
    await pressByRole('button', 'Choose an app');

    fireEvent.changeText(screen.getByLabelText('Search apps'), 'pho');

    expect(screen.getByRole('radio', { name: 'Photos' })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Phone' })).toBeNull();
  });

  it('cannot be saved for an exempt app that the route names', async () => {
    await renderEditor({ packageName: 'com.example.phone' });

    expect(screen.getByRole('button', { name: 'Save rule' })).toBeDisabled();
  });

  it('asks before discarding changes', async () => {
    const app = await renderEditor();
    enterLimit('20');

    await app.pressBack();

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('an existing rule', () => {
  it('is edited and turned on when the route names its app', async () => {
    const rules = [{ ...LIMIT_RULE, enabled: false }];
    const app = await renderEditor({ packageName: VIDEO_APP.packageName }, { rules });
    await pressByRole('radio', '1h');

    await pressByRole('button', 'Save rule');

    expect(app.stores.blockRules.getState()).toEqual([buildRule({ dailyLimitMinutes: 60 })]);
  });

  it('is deleted after confirmation', async () => {
    const app = await renderEditor({ ruleId: 'video-rule' }, { rules: [LIMIT_RULE] });
    await pressByRole('button', 'Delete rule');

    await pressByRole('button', 'Delete');

    expect(app.stores.blockRules.getState()).toEqual([]);
  });
});

describe('in Strict Mode', () => {
  const renderStrictEditor = () =>
    renderEditor({ ruleId: 'video-rule' }, { rules: [LIMIT_RULE], strictMode: true });

  it('saves a lower limit without the phrase', async () => {
    const app = await renderStrictEditor();
    enterLimit('10');

    await pressByRole('button', 'Save rule');

    expect(app.stores.blockRules.getState()[0].dailyLimitMinutes).toBe(10);
  });

  it('saves a higher limit after the phrase', async () => {
    const app = await renderStrictEditor();
    enterLimit('90');
    await pressByRole('button', 'Save rule');

    await confirmPhrase();

    expect(app.stores.blockRules.getState()[0].dailyLimitMinutes).toBe(90);
  });
});
