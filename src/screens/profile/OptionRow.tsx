import { type ReactNode, useState } from "react";

import type { IconName } from "@/components/ui/Icon";
import { ListRow, type ListRowProps } from "@/components/ui/ListRow";
import { OptionSheet } from "@/components/ui/OptionSheet";

interface OptionRowProps<Value> extends Pick<ListRowProps, "label" | "icon" | "disabled"> {
  message?: string;
  options: { value: Value; label: string; icon?: IconName }[];
  value: Value;
  /** Defaults to the label of the selected option. */
  valueLabel?: string;
  onChange: (value: Value) => void;
}

/** A setting that shows its value, and opens a sheet with its options. */
export function OptionRow<Value>({
  label,
  icon,
  disabled,
  valueLabel,
  ...sheetProps
}: OptionRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = sheetProps.options.find((option) => option.value === sheetProps.value);
  return (
    <>
      <ListRow
        label={label}
        icon={icon}
        disabled={disabled}
        value={valueLabel ?? selectedOption?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet title={label} isOpen={isOpen} onClose={() => setIsOpen(false)} {...sheetProps} />
    </>
  );
}
