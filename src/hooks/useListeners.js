import { hashKey } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { listenToServer } from "../lib/firestore.js";
import { useIsAppInFront, useIsOffline } from "./useConnection.js";
import { useServices } from "./useServices.js";

function listenOnlyTo(watches, db, stops) {
  const wanted = new Map(watches.map((watch) => [hashKey(watch.key), watch]));
  for (const [hash, stop] of stops) {
    if (wanted.has(hash)) continue;
    stop();
    stops.delete(hash);
  }
  for (const [hash, { target, onData, onError }] of wanted) {
    if (!stops.has(hash)) stops.set(hash, listenToServer(target(db), onData, onError));
  }
}

/**
 * Holds a Firestore listener for each watch, `{ key, target(db), onData, onError }`. Starting or
 * reconnecting one bills its whole query: so each lasts as long as its key is listed, and none is
 * held while nobody is looking.
 */
export function useListeners(watches) {
  const { db } = useServices().firebase;
  const [stops] = useState(() => new Map());
  const isAppInFront = useIsAppInFront();
  const canListen = !useIsOffline() && isAppInFront;

  useEffect(() => listenOnlyTo(canListen ? watches : [], db, stops));
  useEffect(() => () => listenOnlyTo([], db, stops), [db, stops]);
}
