import { ListGroup } from '@Components/ListGroup';
import { ListRow } from '@Components/ListRow';
import { SectionHeader } from '@Components/SectionHeader';
import { Sheet } from '@Components/Sheet';
import { trySave } from '@Components/Toast/trySave';
import { useStores } from '@Contexts/RuntimeContext';
import type { BuiltInWidgetOptions } from '@Domain/Launcher/widget';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Clock from 'lucide-react-native/icons/clock';
import Hash from 'lucide-react-native/icons/hash';
import Hourglass from 'lucide-react-native/icons/hourglass';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Type from 'lucide-react-native/icons/type';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { getWidgetLabel } from '../widgetLabels';
import { ProviderList } from './ProviderList';

const BUILT_IN_WIDGETS = [
  { options: { kind: 'clock', clockStyle: 'analog' }, icon: Clock, subtitle: 'Two quiet hands' },
  { options: { kind: 'clock', clockStyle: 'digital' }, icon: Hash, subtitle: 'Large, thin digits' },
  { options: { kind: 'clock', clockStyle: 'words' }, icon: Type, subtitle: 'The time in words' },
  {
    options: { kind: 'clock', clockStyle: 'dayProgress' },
    icon: Hourglass,
    subtitle: 'How much of today is left',
  },
  {
    options: { kind: 'focusPreview' },
    icon: ChartColumn,
    subtitle: 'Your week, and a quick start',
  },
  { options: { kind: 'scratchpad' }, icon: NotebookPen, subtitle: 'One note that saves itself' },
] as const;

export function WidgetPickerSheet({ onClose }: { onClose(): void }): ReactElement {
  const { widgets } = useStores();
  const addedLabels = useStore(widgets)
    .filter((widget) => widget.kind !== 'system')
    .map(getWidgetLabel);

  function addWidget(options: BuiltInWidgetOptions): void {
    if (trySave(() => widgets.addBuiltInWidget(options))) {
      onClose();
    }
  }

  return (
    <Sheet isVisible title="Choose a widget" onClose={onClose}>
      <ListGroup>
        {BUILT_IN_WIDGETS.map(({ options, icon, subtitle }) => {
          const label = getWidgetLabel(options);
          const isAdded = addedLabels.includes(label);
          return (
            <ListRow
              key={label}
              icon={icon}
              title={label}
              subtitle={subtitle}
              value={isAdded ? 'Added' : undefined}
              trailing={null}
              isDisabled={isAdded}
              onPress={() => addWidget(options)}
            />
          );
        })}
      </ListGroup>
      <SectionHeader title="From your apps" />
      <ProviderList onClose={onClose} />
    </Sheet>
  );
}
