import { describeInteroperability } from "./testing/describeInteroperability";

describeInteroperability("Swift core", "npm run test:swift -- --filter InteroperabilityTests");
