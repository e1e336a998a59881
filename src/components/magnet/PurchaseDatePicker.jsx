import { createElement, useContext } from "react";
import { EARLIEST_PURCHASE_DATE } from "@/constants/magnetFields";
import { DatePickerContext } from "@/contexts/DatePickerContext";
import { toCalendarDate } from "@/domain/dates";

/** The platform's date picker, limited to the dates up to today. */
export function PurchaseDatePicker(pickerProps) {
  return createElement(useContext(DatePickerContext), {
    ...pickerProps,
    minimumDate: EARLIEST_PURCHASE_DATE,
    maximumDate: toCalendarDate(new Date()),
  });
}
