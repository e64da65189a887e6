import { pressByRole, setSlider } from '@test/interactions/controls';
import { getDimLayer, openHomeSettings } from '@test/interactions/launcher';
import { renderApp, runAndSettle } from '@test/renderApp';

describe('Acceptance check 11: home settings', () => {
  it('darkens the preview when the dim is set to 60%', async () => {
    await renderApp();
    await openHomeSettings();

    await setSlider('Dim wallpaper', 60);

    expect(getDimLayer()).toHaveStyle({ backgroundColor: '#000000', opacity: 0.6 });
  });

  it('stays in portrait when the device is rotated with the portrait lock on', async () => {
    const { device } = await renderApp();
    await openHomeSettings();
    await pressByRole('radio', 'Portrait');

    await runAndSettle(() => device.display.rotate('landscape'));

    expect(device.display.getOrientation()).toBe('portrait');
  });
});
