import type {
  AppServices,
  DatePickerProps,
  PickedFile,
  PixelSize,
} from "@shotstone/mobile/src/services/appServices";
import { captureImage } from "@shotstone/mobile/src/services/captureImage";
import type { View } from "react-native";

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
      style={{ colorScheme: "light dark", fontFamily: "Outfit_400Regular", fontSize: 16 }}
    />
  );
}

/**
 * In a browser view-shot uses html2canvas, which misplaces text under a scaled ancestor. It copies the
 * page before its first await, so the preview's scale is restored within the same frame.
 */
function captureUnscaledImage(view: View, size: PixelSize): Promise<string> {
  const { style } = (view as unknown as HTMLElement).parentElement as HTMLElement;
  const { transform } = style;
  style.transform = "none";
  const uriPromise = captureImage(view, size);
  style.transform = transform;
  return uriPromise;
}

type BrowserServices = Pick<
  AppServices,
  "captureImage" | "shareSheet" | "filePicker" | "DatePicker"
>;

/** Replaces the services that do not work in a browser. Sharing downloads the file. */
export const browserServices: BrowserServices = {
  captureImage: captureUnscaledImage,
  shareSheet: {
    shareImage: async ({ fileName, uri }) => downloadFile(fileName, uri),
    shareTextFile: async ({ fileName, mimeType, content }) =>
      downloadFile(fileName, URL.createObjectURL(new Blob([content], { type: mimeType }))),
  },
  filePicker: { pickFile },
  DatePicker: BrowserDatePicker,
};
