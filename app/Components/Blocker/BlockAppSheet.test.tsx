import { buildRule, VIDEO_APP } from '@test/factories/blocker';
import { pressByRole } from '@test/interactions/controls';
import { renderShell } from '@test/renderScreen';
import { screen } from '@testing-library/react-native';
import { useState } from 'react';

import { BlockAppSheet } from './BlockAppSheet';

function SheetScreen() {
  const [isVisible, setIsVisible] = useState(true);
  return (
    <BlockAppSheet
      isVisible={isVisible}
      packageName={VIDEO_APP.packageName}
      onClose={() => setIsVisible(false)}
    />
  );
}

function renderSheet({ rules = [], strictMode = false, ...options } = {}) {
  const arrange = ({ stores }) => {
    stores.blockRules.save(rules);
    stores.blocker.setStrictMode(strictMode);
  };
  return renderShell({ ...options, arrange, route: ['About'] }, { About: SheetScreen });
}

it.each([
  [/Always/, 'always'],
  [/During focus/, 'focusOnly'],
])('creates a rule for the choice %s', async (name, activeDuring) => {
  const app = await renderSheet();

  await pressByRole('button', name);

  expect(app.stores.blockRules.getState()).toMatchObject([{ target: VIDEO_APP, activeDuring }]);
});

it('changes the existing block instead of adding a second', async () => {
  const app = await renderSheet({ rules: [buildRule({ activeDuring: 'focusOnly' })] });

  await pressByRole('button', /Always/);

  expect(app.stores.blockRules.getState()).toEqual([buildRule()]);
});

it('keeps the limit of an app whose block is removed', async () => {
  const limitRule = buildRule({ id: 'limit-rule', dailyLimitMinutes: 30 });
  const app = await renderSheet({ rules: [limitRule, buildRule()] });

  await pressByRole('button', 'Stop blocking');

  expect(app.stores.blockRules.getState()).toEqual([limitRule]);
});

it('asks for the phrase before loosening a block in Strict Mode', async () => {
  await renderSheet({ rules: [buildRule()], strictMode: true });

  await pressByRole('button', /During focus/);

  expect(screen.getByLabelText('Confirmation phrase')).toBeOnTheScreen();
});

it('says that blocking is inactive without detection', async () => {
  await renderSheet({ permissions: 'none' });

  await pressByRole('button', /Always/);

  expect(screen.getByText('Rule saved, but blocking is inactive')).toBeOnTheScreen();
});
