import type { FakeDevice } from '@dev/Fakes/createFakeDevice';
import type { AppScreen } from '@dev/Fakes/FakeForeground';
import { SHORT_FORM_SURFACES_BY_PACKAGE } from '@dev/Fakes/placeholderApps';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';

const ROW_WIDTHS = ['72%', '54%', '66%', '48%', '60%'];

interface PlaceholderAppProps {
  device: FakeDevice;
  screen: AppScreen;
}

/** Stands in for any other app. Time spent here counts as that app's usage. */
export function PlaceholderApp({ device, screen }: PlaceholderAppProps): ReactElement {
  const { app, surface } = screen;
  const hasShortForm = SHORT_FORM_SURFACES_BY_PACKAGE[app.packageName] !== undefined;

  return (
    <section className="system-screen" aria-label={`${app.label} app`}>
      <h1>{app.label}</h1>
      <p className="secondary">A stand-in app. Time spent here counts as screen time.</p>
      {surface === null ? (
        <div className="placeholder-content">
          {ROW_WIDTHS.map((width) => (
            <div key={width} className="placeholder-row">
              <span style={{ width }} />
            </div>
          ))}
        </div>
      ) : (
        <div className="placeholder-content short-form" role="img" aria-label="Short video">
          <Play size={48} />
        </div>
      )}
      {hasShortForm && surface === null && (
        <button className="primary large" onClick={() => device.foreground.openShortForm()}>
          Watch short videos
        </button>
      )}
    </section>
  );
}
