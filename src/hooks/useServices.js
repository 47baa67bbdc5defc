import { createContext, useContext } from "react";

export const ServicesContext = createContext(null);

/** What the entry point handed to the app: Firebase, storage, the store, push, pickers and files. */
export function useServices() {
  return useContext(ServicesContext);
}
