import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Icon, MenuRow, type MenuRowProps } from '../ui';

interface NavigationRowProps extends Pick<
  MenuRowProps,
  'icon' | 'label' | 'detail'
> {
  screenName: 'EditCategories' | 'Blocked' | 'Moderation';
}

export function NavigationRow({
  screenName,
  ...rowProps
}: NavigationRowProps): ReactElement {
  const navigation = useNavigation();
  return (
    <MenuRow {...rowProps} onPress={() => navigation.navigate(screenName)}>
      <Icon icon={ChevronRight} color="quietInk" size={18} />
    </MenuRow>
  );
}
