import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { getLocalDate } from "@shotstone/domain";
import dayjs from "dayjs";
import { useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";

import type { DatePickerProps } from "./appServices";

function parseDates({ date, maximumDate }: DatePickerProps): { value: Date; maximumDate?: Date } {
  return {
    value: dayjs(date).toDate(),
    maximumDate: maximumDate ? dayjs(maximumDate).toDate() : undefined,
  };
}

function IosCalendar(props: DatePickerProps) {
  return (
    <DateTimePicker
      {...parseDates(props)}
      accessibilityLabel={props.label}
      mode="date"
      display="inline"
      onValueChange={(_event, value) => props.onChange(getLocalDate(value.getTime()))}
    />
  );
}

/** Opens once. The library's component would reset the selection whenever a callback changes. */
function AndroidDateDialog(props: DatePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...parseDates(props),
      onValueChange(_event, value) {
        props.onClose();
        props.onChange(getLocalDate(value.getTime()));
      },
      onDismiss: props.onClose,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss("date");
  }, []);

  return null;
}

export const SystemDatePicker = Platform.OS === "android" ? AndroidDateDialog : IosCalendar;
