import { useEffect, useMemo, useSyncExternalStore } from "react";
import { useSelector, useStore } from "react-redux";

import { selectIsRestoring, selectUserId } from "../redux/sessionSlice";

import QueryProvider from "./QueryProvider";
import ServicesContext from "./ServicesContext";

/** Restores `session`, then remounts `children` with new services whenever the user changes. */
const ServicesProvider = ({ session, children }) => {
  const isRestoring = useSelector(selectIsRestoring);
  const userId = useSelector(selectUserId);
  // The session swaps its services immediately before it updates the store.
  const services = useSyncExternalStore(
    useStore().subscribe,
    session.getServices,
  );
  const contextValue = useMemo(
    () => ({ ...services, session }),
    [services, session],
  );

  useEffect(() => {
    session.restore();
    return session.stopServices;
  }, [session]);

  const { splashScreen } = services.adapters;
  useEffect(() => {
    if (!isRestoring) splashScreen.hide();
  }, [isRestoring, splashScreen]);

  if (isRestoring) return null;
  return (
    <ServicesContext key={userId} value={contextValue}>
      <QueryProvider adapters={services.adapters}>{children}</QueryProvider>
    </ServicesContext>
  );
};

export default ServicesProvider;
