import { getProtoPath } from "google-proto-files";
import protobuf from "protobufjs";
import { startGrpcRelay } from "./grpcRelay.js";

const protocol = new protobuf.Root();
protocol.resolvePath = (origin, target) => getProtoPath("..", target);
protocol.loadSync("google/firestore/v1/firestore.proto");

function decode(typeName, bytes) {
  return protocol.lookupType(`google.firestore.v1.${typeName}`).decode(bytes);
}

// Firestore bills each document that a query gives, and one read for a query that gives none.
function watchQuery(totals) {
  let documentCount = 0;
  return {
    onRequest(bytes) {
      totals.queries.push(decode("RunQueryRequest", bytes).structuredQuery.toJSON());
      totals.reads += 1;
    },
    onReply(bytes) {
      if (!decode("RunQueryResponse", bytes).document) return;
      documentCount += 1;
      if (documentCount > 1) totals.reads += 1;
    },
  };
}

// The app's SDK reads through listeners. The emulator sends a listener's whole result again at each
// change, where Firestore bills only what changed; so a document counts once for each update time.
function watchListeners(totals) {
  const seenByTarget = new Map();
  return {
    onRequest(bytes) {
      const { addTarget } = decode("ListenRequest", bytes);
      if (!addTarget) return;
      if (addTarget.query) totals.queries.push(addTarget.query.structuredQuery.toJSON());
      seenByTarget.set(addTarget.targetId, new Set());
      totals.reads += 1;
    },
    onReply(bytes) {
      const { document, targetIds = [] } = decode("ListenResponse", bytes).documentChange ?? {};
      for (const seen of targetIds.map((targetId) => seenByTarget.get(targetId))) {
        const version = `${document.name} ${JSON.stringify(document.updateTime)}`;
        if (seen.size > 0 && !seen.has(version)) totals.reads += 1;
        seen.add(version);
      }
    },
  };
}

// An instance reads the data's format once a minute, so that is no cost of the call that it falls on.
function watchLookup(totals) {
  return {
    onRequest(bytes) {
      const { documents, newTransaction } = decode("BatchGetDocumentsRequest", bytes);
      totals.reads += documents.filter((name) => !name.includes("/dataFormat/")).length;
      if (newTransaction?.readWrite?.retryTransaction.length > 0) totals.retries += 1;
    },
  };
}

function watchCommit(totals, onWrite) {
  return {
    onRequest(bytes) {
      if (!onWrite) return;
      for (const write of decode("CommitRequest", bytes).writes) onWrite(write);
    },
    onReply(bytes) {
      totals.writes += decode("CommitResponse", bytes).writeResults.length;
    },
  };
}

// Counts and sums are billed as one read for each thousand index entries.
function watchAggregation(totals) {
  return {
    onRequest(bytes) {
      const { structuredAggregationQuery } = decode("RunAggregationQueryRequest", bytes);
      const { structuredQuery, aggregations } = structuredAggregationQuery.toJSON();
      totals.queries.push({ ...structuredQuery, aggregations });
      totals.reads += 1;
    },
  };
}

const WATCHERS = {
  RunQuery: watchQuery,
  RunAggregationQuery: watchAggregation,
  Listen: watchListeners,
  BatchGetDocuments: watchLookup,
  Commit: watchCommit,
};

/**
 * Stands between Firestore's Node clients and a suite's emulator. `suite` is the one to connect to
 * instead, and `take()` gives what passed since the last time: modelled billed `reads`, `writes`,
 * the `bytes` of the replies, transaction `retries`, the method of each of the round `trips`, and the
 * `queries`. It cannot see reads that security rules make. `onWrite` is given each Write that is sent.
 */
export async function startFirestoreMeter({ projectId, ports }, onWrite) {
  const nothingYet = () => ({ reads: 0, bytes: 0, writes: 0, retries: 0, trips: [], queries: [] });
  const totals = nothingYet();
  const relay = await startGrpcRelay(ports.firestore, (method) => {
    totals.trips.push(method);
    const watcher = WATCHERS[method]?.(totals, onWrite);
    return {
      onRequest: (bytes) => watcher?.onRequest(bytes),
      onReply(bytes) {
        totals.bytes += bytes.length;
        watcher?.onReply?.(bytes);
      },
    };
  });

  function take() {
    const taken = { ...totals };
    Object.assign(totals, nothingYet());
    return taken;
  }

  return {
    suite: { projectId, ports: { ...ports, firestore: relay.port } },
    totals,
    take,
    silenceListeners: () => relay.silence("Listen"),
    loseNextUpdate: () =>
      relay.lose("Listen", (bytes) => decode("ListenResponse", bytes).documentChange),
    stop: relay.stop,
  };
}
