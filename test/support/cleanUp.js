import { dropTestDatabases } from "./testDatabases.js";

await dropTestDatabases();
