import { Icon } from '@Components/Icon';
import { ListRow, type ListRowProps } from '@Components/ListRow';
import { AvatarCircle } from '@Components/Social/Avatar';
import { useTheme } from '@Contexts/ThemeContext';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

/** The last row of a list of avatars, which adds an item. */
export function AddRow(props: Pick<ListRowProps, 'title' | 'subtitle' | 'onPress'>): ReactElement {
  const { colors } = useTheme();

  return (
    <ListRow
      {...props}
      tone="accent"
      leading={
        <AvatarCircle color={colors.accentText}>
          <Icon icon={Plus} tone="accent" />
        </AvatarCircle>
      }
      trailing={null}
    />
  );
}
