import { describeInteroperability } from "./testing/describeInteroperability";
import { runKotlinWatch } from "./testing/runKotlinWatch";

describeInteroperability("Kotlin core", runKotlinWatch);
