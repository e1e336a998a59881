import { Platform } from "react-native";
import { AndroidDatePicker } from "./AndroidDatePicker";
import { IosDatePicker } from "./IosDatePicker";

export const NativeDatePicker = Platform.select({ ios: IosDatePicker, android: AndroidDatePicker });
