import { timeoutManager } from "@tanstack/react-query";
import { cleanup, configure } from "@testing-library/react-native/pure";
import { NativeModules } from "react-native";
import { setUpTests } from "react-native-reanimated";

// Each library's own mock of its native module.
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

// On Android, datetimepicker requires these native modules when it is imported.
Object.assign(NativeModules, {
  RNCDatePicker: {},
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});

setUpTests();
// With a cold cache, a first render waits for Babel to transform the modules that load lazily.
configure({ asyncUtilTimeout: 60_000 });

// The automatic cleanup awaits before it unmounts, which lets a pending query update outside act.
afterEach(cleanup);

// The query cache's five-minute garbage collection timers would keep the process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});
