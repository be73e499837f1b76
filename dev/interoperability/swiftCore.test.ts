import { describeInteroperability } from "./testing/describeInteroperability";
import { runSwiftWatch } from "./testing/runSwiftWatch";

describeInteroperability("Swift core", runSwiftWatch);
