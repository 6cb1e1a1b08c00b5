import type { ReactNode } from "react";
import { View } from "react-native";

import { GroupedCard } from "./GroupedCard";
import { Icon } from "./Icon";
import { ListRow, type ListRowProps } from "./ListRow";
import { Sheet, type SheetProps } from "./Sheet";
import { Text } from "./Text";

interface OptionSheetProps<Value> extends Pick<SheetProps, "isOpen" | "onClose" | "title"> {
  message?: string;
  options: (Pick<ListRowProps, "label" | "icon" | "description"> & { value: Value })[];
  value: Value;
  onChange: (value: Value) => void;
  /** Shown under the options. */
  children?: ReactNode;
}

/** Picks one value and closes. */
export function OptionSheet<Value>({
  message,
  options,
  value: selectedValue,
  onChange,
  children,
  ...sheetProps
}: OptionSheetProps<Value>): ReactNode {
  return (
    <Sheet {...sheetProps}>
      {message ? <Text color="textMuted">{message}</Text> : null}
      <View role="radiogroup" aria-label={sheetProps.title}>
        <GroupedCard isOutlined>
          {options.map(({ value, ...rowProps }) => {
            const isSelected = value === selectedValue;
            return (
              <ListRow
                key={String(value)}
                role="radio"
                aria-checked={isSelected}
                trailing={
                  <Icon
                    name={isSelected ? "checkmark-circle" : "ellipse-outline"}
                    size={24}
                    color={isSelected ? "primary" : "textMuted"}
                  />
                }
                onPress={() => {
                  sheetProps.onClose();
                  onChange(value);
                }}
                {...rowProps}
              />
            );
          })}
        </GroupedCard>
      </View>
      {children}
    </Sheet>
  );
}
