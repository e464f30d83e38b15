import type { ReactElement } from 'react';
import { ScrollView } from 'react-native-actions-sheet';
import { MenuRow, type MenuRowProps } from './MenuRow';
import { Sheet } from './Sheet';

interface MenuSheetProps {
  title: string;
  /** An option's `onPress` runs after the sheet has closed. */
  options: readonly MenuRowProps[];
  onClose: () => void;
}

export function MenuSheet({
  title,
  options,
  onClose,
}: MenuSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      {closeSheet => (
        <ScrollView>
          {options.map(option => (
            <MenuRow
              key={option.label}
              {...option}
              onPress={() => closeSheet(option.onPress)}
            />
          ))}
        </ScrollView>
      )}
    </Sheet>
  );
}
