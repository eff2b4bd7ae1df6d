import { StatusBar } from "expo-status-bar";
import { ErrorBoundary } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { Provider as StoreProvider } from "react-redux";

import CrashFallback from "./src/components/feedback/CrashFallback";
import ToastHost from "./src/components/feedback/ToastHost";
import ServicesProvider from "./src/contexts/ServicesProvider";
import { createLinkingOptions } from "./src/navigation/linking";
import RootNavigator from "./src/navigation/RootNavigator";
import { createStore } from "./src/redux/store";
import { createSession } from "./src/services/session/session";

/** Builds the root component around `adapters`, the app's only access to the device. */
const createApp = (adapters) => {
  const { SafeAreaProvider } = adapters;
  const store = createStore(adapters.keyValueStorage);
  const session = createSession({ adapters, store });
  const linking = adapters.supportsDeepLinks
    ? createLinkingOptions(store)
    : undefined;

  const App = ({ initialNavigationState }) => (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StoreProvider store={store}>
            <StatusBar style="dark" />
            <ServicesProvider session={session}>
              <ErrorBoundary FallbackComponent={CrashFallback}>
                <RootNavigator
                  initialState={initialNavigationState}
                  linking={linking}
                />
              </ErrorBoundary>
            </ServicesProvider>
            <ToastHost />
          </StoreProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
  return App;
};

export default createApp;
