import DeleteAccountScreen from "../screens/account/DeleteAccountScreen";
import EditProfileScreen from "../screens/account/EditProfileScreen";
import ConfirmEmailScreen from "../screens/auth/ConfirmEmailScreen";
import CreateAccountScreen from "../screens/auth/CreateAccountScreen";
import ForgotPasswordScreen from "../screens/auth/ForgotPasswordScreen";
import ResetPasswordScreen from "../screens/auth/ResetPasswordScreen";
import SignInScreen from "../screens/auth/SignInScreen";
import WelcomeScreen from "../screens/auth/WelcomeScreen";

import TabNavigator from "./TabNavigator";

/** Open to a guest too, who upgrades or signs in without leaving the session. */
const AUTH_ROUTES = [
  { name: "CreateAccount", component: CreateAccountScreen },
  { name: "ConfirmEmail", component: ConfirmEmailScreen },
  { name: "SignIn", component: SignInScreen },
  { name: "ForgotPassword", component: ForgotPasswordScreen },
  { name: "ResetPassword", component: ResetPasswordScreen },
];

export const SIGNED_OUT_ROUTES = [
  { name: "Welcome", component: WelcomeScreen },
  ...AUTH_ROUTES,
];

/** A route with `isModal` slides up instead of sideways. */
export const SIGNED_IN_ROUTES = [
  { name: "Tabs", component: TabNavigator },
  ...AUTH_ROUTES,

  // Account
  { name: "EditProfile", component: EditProfileScreen },
  { name: "DeleteAccount", component: DeleteAccountScreen },

  // Properties

  // Visits

  // Reviews

  // Agents and listings

  // Second opinions

  // Comparing and sharing
];
