import WelcomeScreen from "../screens/auth/WelcomeScreen";

import TabNavigator from "./TabNavigator";

/** Open to a guest too, who upgrades or signs in without leaving the session. */
const AUTH_ROUTES = [];

export const SIGNED_OUT_ROUTES = [
  { name: "Welcome", component: WelcomeScreen },
  ...AUTH_ROUTES,
];

/** A route with `isModal` slides up instead of sideways. */
export const SIGNED_IN_ROUTES = [
  { name: "Tabs", component: TabNavigator },
  ...AUTH_ROUTES,

  // Account

  // Properties

  // Visits

  // Reviews

  // Agents and listings

  // Second opinions

  // Comparing and sharing
];
