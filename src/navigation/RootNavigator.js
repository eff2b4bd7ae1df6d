import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import { useReducedMotion } from "react-native-reanimated";

import { COLORS } from "../constants/theme";
import { useLiveUpdates } from "../hooks/useLiveUpdates";
import { useUser } from "../hooks/useUser";

import { SIGNED_IN_ROUTES, SIGNED_OUT_ROUTES } from "./routes";

const Stack = createStackNavigator();

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    background: COLORS.surface.DEFAULT,
    border: COLORS.surface.muted,
  },
};

const getAnimation = ({ isModal, isMotionReduced }) => {
  if (isMotionReduced) return "none";
  return isModal ? "slide_from_bottom" : "slide_from_right";
};

const RootNavigator = ({ initialState, linking }) => {
  const routes = useUser() ? SIGNED_IN_ROUTES : SIGNED_OUT_ROUTES;
  const isMotionReduced = useReducedMotion();
  useLiveUpdates();

  return (
    <NavigationContainer
      theme={NAVIGATION_THEME}
      initialState={initialState}
      linking={linking}
      documentTitle={{ enabled: false }}
    >
      <BottomSheetModalProvider>
        <Stack.Navigator
          screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}
        >
          {routes.map(({ name, component, isModal }) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component}
              options={{
                animation: getAnimation({ isModal, isMotionReduced }),
              }}
            />
          ))}
        </Stack.Navigator>
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
};

export default RootNavigator;
