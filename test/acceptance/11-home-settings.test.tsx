import { getDimLayer, openHomeSettings, setSlider } from '@test/launcherInteractions';
import { renderApp, runAndSettle } from '@test/renderApp';
import { pressByRole } from '@test/renderScreen';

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
