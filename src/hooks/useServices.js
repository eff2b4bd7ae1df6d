import { useContext } from "react";

import ServicesContext from "../contexts/ServicesContext";

/** Returns `session`, `adapters`, `api` and, when signed in, the rest of `startUserServices`. */
export const useServices = () => useContext(ServicesContext);

export const useAdapters = () => useServices().adapters;
