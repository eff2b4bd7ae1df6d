import {
  focusManager,
  onlineManager,
  QueryClient,
  QueryClientProvider,
} from "@tanstack/react-query";
import { useEffect, useState } from "react";

const createQueryClient = () =>
  new QueryClient({
    // In the default network mode an offline request would pause and be sent later.
    defaultOptions: {
      queries: {
        networkMode: "always",
        refetchOnReconnect: true,
        retry: false,
      },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });

const QueryProvider = ({ adapters: { network, appState }, children }) => {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    const reportConnection = () => onlineManager.setOnline(network.isOnline());
    reportConnection();
    return network.subscribe(reportConnection);
  }, [network]);
  useEffect(
    () => appState.subscribe((isActive) => focusManager.setFocused(isActive)),
    [appState],
  );
  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
};

export default QueryProvider;
