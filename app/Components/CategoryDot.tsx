import { RADIUS } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import type { TaskCategory } from '@Domain/Planner/category';
import type { ReactElement } from 'react';
import { View } from 'react-native';

interface CategoryDotProps {
  category: TaskCategory;
  size?: number;
}

export function CategoryDot({ category, size = 8 }: CategoryDotProps): ReactElement {
  const backgroundColor = useTheme().categoryColors[category];
  return <View style={{ width: size, height: size, borderRadius: RADIUS.full, backgroundColor }} />;
}
