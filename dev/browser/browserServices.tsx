import type {
  AppServices,
  DatePickerProps,
  PickedFile,
} from "@shotstone/mobile/src/services/appServices";

import { captureBrowserImage } from "./captureBrowserImage";

function downloadFile(fileName: string, url: string): void {
  Object.assign(document.createElement("a"), { href: url, download: fileName }).click();
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), { type: "file" });
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(
        file ? { fileName: file.name, byteCount: file.size, readText: () => file.text() } : null,
      );
    };
    input.click();
  });
}

function BrowserDatePicker({ label, date, maximumDate, onChange }: DatePickerProps) {
  return (
    <input
      type="date"
      aria-label={label}
      defaultValue={date}
      max={maximumDate ?? "9999-12-31"}
      required
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      className="min-h-12 rounded-xl bg-surface px-4"
      style={{
        colorScheme: "light dark",
        color: "CanvasText",
        fontFamily: "Outfit_400Regular",
        fontSize: 16,
      }}
    />
  );
}

type BrowserServices = Pick<
  AppServices,
  "captureImage" | "shareSheet" | "filePicker" | "DatePicker"
>;

/** Replaces the services that do not work in a browser. Sharing downloads the file. */
export const browserServices: BrowserServices = {
  captureImage: captureBrowserImage,
  shareSheet: {
    shareImage: async ({ fileName, uri }) => downloadFile(fileName, uri),
    shareTextFile: async ({ fileName, mimeType, content }) =>
      downloadFile(fileName, URL.createObjectURL(new Blob([content], { type: mimeType }))),
  },
  filePicker: { pickFile },
  DatePicker: BrowserDatePicker,
};
