import { createContext } from "react";

/** Holds the `DatePicker` adapter, which is a component. */
export const DatePickerContext = createContext(null);
