import { View } from 'react-native';

import { MenuRow, type MenuRowProps } from './menu-row';
import { Sheet, type SheetControlProps } from './sheet';

export type SheetAction = Omit<MenuRowProps, 'hasChevron'>;

interface ActionSheetProps extends SheetControlProps {
  title: string;
  actions: SheetAction[];
}

/** A menu of commands. It closes before the chosen action runs. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  return (
    <Sheet {...sheetProps}>
      <View>
        {actions.map((action) => (
          <MenuRow
            key={action.label}
            {...action}
            hasChevron={false}
            onPress={() => {
              sheetProps.onClose();
              action.onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
