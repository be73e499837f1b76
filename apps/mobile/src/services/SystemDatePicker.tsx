import DateTimePicker from "@react-native-community/datetimepicker";
import { getLocalDate } from "@shotstone/domain";
import dayjs from "dayjs";
import { Platform } from "react-native";

import type { DatePickerProps } from "./appServices";

/** An inline calendar on iOS and a dialog on Android. */
export function SystemDatePicker({ label, date, maximumDate, onChange, onClose }: DatePickerProps) {
  const isDialog = Platform.OS === "android";
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="date"
      display={isDialog ? "default" : "inline"}
      value={dayjs(date).toDate()}
      maximumDate={maximumDate ? dayjs(maximumDate).toDate() : undefined}
      onValueChange={(_event, value) => {
        if (isDialog) onClose();
        onChange(getLocalDate(value.getTime()));
      }}
      onDismiss={onClose}
    />
  );
}
