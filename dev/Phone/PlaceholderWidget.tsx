import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Music from 'lucide-react-native/icons/music';
import TrainFront from 'lucide-react-native/icons/train-front';
import type { ReactElement } from 'react';

const WIDGET_CONTENTS = [
  { id: 'weather', Icon: CloudSun, title: '4° and bright', detail: 'High 6°, low −1°' },
  { id: 'music', Icon: Music, title: 'Piano for reading', detail: 'Paused' },
  { id: 'transit', Icon: TrainFront, title: 'Line 2 in 4 min', detail: 'Then in 14 and 24 min' },
];

interface PlaceholderWidgetProps {
  providerId: string | undefined;
  heightDp: number;
}

export function PlaceholderWidget(props: PlaceholderWidgetProps): ReactElement | null {
  const content = WIDGET_CONTENTS.find(({ id }) => id === props.providerId);
  if (content === undefined) {
    return null;
  }
  return (
    <div className="placeholder-widget" style={{ height: props.heightDp }}>
      <content.Icon size={36} strokeWidth={1.5} />
      <div>
        <h2>{content.title}</h2>
        <p>{content.detail}</p>
      </div>
    </div>
  );
}
