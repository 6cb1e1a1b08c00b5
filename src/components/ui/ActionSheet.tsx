import type { ReactNode } from "react";

import { GroupedCard } from "./GroupedCard";
import { ListRow, type ListRowProps } from "./ListRow";
import { Sheet, type SheetProps } from "./Sheet";

export type SheetAction = Pick<
  ListRowProps,
  "label" | "icon" | "description" | "isDestructive" | "disabled" | "onPress"
>;

interface ActionSheetProps extends Pick<SheetProps, "isOpen" | "onClose" | "title"> {
  actions: SheetAction[];
}

/** Closes, then runs the chosen action. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <GroupedCard isOutlined>
        {actions.map(({ onPress, ...rowProps }) => (
          <ListRow
            key={rowProps.label}
            trailing={null}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
            {...rowProps}
          />
        ))}
      </GroupedCard>
    </Sheet>
  );
}
