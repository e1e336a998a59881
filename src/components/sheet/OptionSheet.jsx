import { AppIcon } from "@/components/common/AppIcon";
import { ListRow } from "@/components/common/ListRow";
import { SheetModal } from "./SheetModal";

/** A choice of one of `options`, each `{ value, label, icon? }`. Choosing closes the sheet. */
export function OptionSheet({ options, value, onChange, onClose, ...sheetProps }) {
  function selectOption(option) {
    onClose();
    onChange(option.value);
  }

  return (
    <SheetModal {...sheetProps} onClose={onClose}>
      {options.map((option) => (
        <ListRow
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          icon={option.icon}
          title={option.label}
          trailing={option.value === value && <AppIcon name="check" color="primary" />}
          onPress={() => selectOption(option)}
        />
      ))}
    </SheetModal>
  );
}
