import { missingIndexOf } from "./indexes.js";

// Every query that a test makes the server run is held against firestore.indexes.json.
afterEach(() => {
  const { queries } = global.firestoreMeter.take();
  const missingIndexes = [...new Set(queries.map(missingIndexOf).filter(Boolean))];
  expect({ missingIndexes }).toEqual({ missingIndexes: [] });
});

// Every write is held against functions/schemas.
afterEach(() => {
  const schemaFaults = [...global.schemaFaults];
  global.schemaFaults.clear();
  expect({ schemaFaults }).toEqual({ schemaFaults: [] });
});

afterAll(() => global.firestoreMeter.stop());
