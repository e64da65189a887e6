import { CategoryDot } from '@Components/CategoryDot';
import { Chip, ChipGroup } from '@Components/Chip';
import { SectionHeader } from '@Components/SectionHeader';
import { CATEGORY_LABELS, TASK_CATEGORIES } from '@Domain/Planner/category';
import type { ReactElement } from 'react';

import type { FieldProps } from './fieldProps';

export function CategoryField({ input, color, onChange }: FieldProps): ReactElement {
  return (
    <>
      <SectionHeader title="Category" />
      <ChipGroup>
        {TASK_CATEGORIES.map((category) => (
          <Chip
            key={category}
            label={CATEGORY_LABELS[category]}
            leading={<CategoryDot category={category} />}
            color={color}
            isSelected={category === input.category}
            onPress={() => onChange({ category })}
          />
        ))}
      </ChipGroup>
    </>
  );
}
