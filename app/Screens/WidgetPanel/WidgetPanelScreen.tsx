import { Button } from '@Components/Button';
import { EmptyState } from '@Components/EmptyState';
import { FormScreen, Screen } from '@Components/Screen';
import { TabHeader } from '@Components/TabHeader';
import { SPACING } from '@Constants/layout';
import { useStores } from '@Contexts/RuntimeContext';
import { useBackPress } from '@Hooks/useBackPress';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AddWidgetButton } from './Components/AddWidgetButton';
import { SwipeToHome } from './Components/SwipeToHome';
import { WidgetContent } from './Components/WidgetContent';
import { WidgetEditor } from './Components/WidgetEditor';
import { WidgetPickerSheet } from './Components/WidgetPickerSheet';

type PanelMode = 'viewing' | 'editing' | 'picking';

export function WidgetPanelScreen(): ReactElement {
  const widgets = useStore(useStores().widgets);
  const [mode, setMode] = useState<PanelMode>('viewing');
  const isEditing = mode === 'editing' && widgets.length > 0;

  useBackPress(() => {
    setMode('viewing');
    return isEditing;
  });

  const header = (
    <TabHeader title="Widgets">
      {widgets.length > 0 && (
        <Button
          variant="text"
          label={isEditing ? 'Done' : 'Edit'}
          onPress={() => setMode(isEditing ? 'viewing' : 'editing')}
          style={styles.headerButton}
        />
      )}
    </TabHeader>
  );

  if (isEditing) {
    return (
      <Screen header={header}>
        <WidgetEditor widgets={widgets} />
      </Screen>
    );
  }
  return (
    <SwipeToHome>
      <FormScreen header={header}>
        {widgets.map((widget) => (
          <WidgetContent key={widget.id} widget={widget} />
        ))}
        {widgets.length > 0 ? (
          <AddWidgetButton onPress={() => setMode('picking')} />
        ) : (
          <EmptyState
            illustration="widgets"
            title="Nothing here yet"
            message="Keep a clock, your focus week, a note or another app’s widget one swipe away."
            action={{ label: 'Add a widget', onPress: () => setMode('picking') }}
          />
        )}
        {mode === 'picking' && <WidgetPickerSheet onClose={() => setMode('viewing')} />}
      </FormScreen>
    </SwipeToHome>
  );
}

const styles = StyleSheet.create({
  headerButton: { alignItems: 'flex-end', paddingRight: SPACING.xs },
});
