import { createContext } from "react";

/**
 * Holds the `DatePicker` adapter: a component with the props `isVisible`, `title`, `value` (or null),
 * `minimumDate`, `maximumDate`, `onChange(date)` and `onClose()`. All dates are calendar dates. It
 * calls `onChange` only when the user confirms a date, and `onClose` either way.
 */
export const DatePickerContext = createContext(null);
