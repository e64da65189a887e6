import { AppPickerSheet } from '@Components/Blocker/AppPickerSheet';
import { RadioRow } from '@Components/ChoiceRow';
import { ListGroup } from '@Components/ListGroup';
import { ListRow } from '@Components/ListRow';
import { SectionHeader } from '@Components/SectionHeader';
import { SegmentedControl } from '@Components/SegmentedControl';
import type { ShortFormSurface } from '@Domain/Blocker/blockPolicy';
import { useTargetLabelLookup } from '@Hooks/Blocker/useTargetLabelLookup';
import { SURFACE_LABELS } from '@Utils/describeBlocking';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { type ReactElement, useState } from 'react';

import type { RuleFields } from '../Hooks/useRuleForm';
import { FieldError } from './FieldError';

const TARGET_TYPE_OPTIONS = [
  { value: 'app', label: 'An app' },
  { value: 'shortForm', label: 'Short videos' },
] as const;

const SURFACE_OPTIONS: { surface: ShortFormSurface; title: string; subtitle: string }[] = [
  {
    surface: 'any',
    title: 'All short videos',
    subtitle: 'YouTube Shorts, Instagram Reels, Snapchat Spotlight and TikTok',
  },
  {
    surface: 'videoShorts',
    title: SURFACE_LABELS.videoShorts,
    subtitle: 'The rest of YouTube still opens',
  },
  { surface: 'reels', title: SURFACE_LABELS.reels, subtitle: 'Your feed and messages still open' },
];

export function TargetFields({ values, errors, setField }: RuleFields): ReactElement {
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const appLabel = useTargetLabelLookup()({ type: 'app', packageName: values.packageName });

  return (
    <>
      <SectionHeader title="What" />
      <SegmentedControl
        label="What to block"
        options={TARGET_TYPE_OPTIONS}
        value={values.targetType}
        onChange={(targetType) => setField('targetType', targetType)}
      />
      {values.targetType === 'app' ? (
        <ListGroup>
          <ListRow
            icon={LayoutGrid}
            title={appLabel || 'Choose an app'}
            onPress={() => setIsPickerVisible(true)}
          />
        </ListGroup>
      ) : (
        <ListGroup>
          {SURFACE_OPTIONS.map(({ surface, ...texts }) => (
            <RadioRow
              key={surface}
              {...texts}
              isChecked={surface === values.surface}
              onPress={() => setField('surface', surface)}
            />
          ))}
        </ListGroup>
      )}
      <FieldError message={errors.packageName?.message} />
      <AppPickerSheet
        isVisible={isPickerVisible}
        selectionMode="single"
        selectedPackageNames={[values.packageName]}
        onToggle={(packageName) => {
          setField('packageName', packageName);
          setIsPickerVisible(false);
        }}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
