import DeleteAccountScreen from "../screens/account/DeleteAccountScreen";
import EditProfileScreen from "../screens/account/EditProfileScreen";
import AgentDirectoryScreen from "../screens/agents/AgentDirectoryScreen";
import AgentProfileScreen from "../screens/agents/AgentProfileScreen";
import AgentStatsScreen from "../screens/agents/AgentStatsScreen";
import ConfirmEmailScreen from "../screens/auth/ConfirmEmailScreen";
import CreateAccountScreen from "../screens/auth/CreateAccountScreen";
import ForgotPasswordScreen from "../screens/auth/ForgotPasswordScreen";
import ResetPasswordScreen from "../screens/auth/ResetPasswordScreen";
import SignInScreen from "../screens/auth/SignInScreen";
import WelcomeScreen from "../screens/auth/WelcomeScreen";
import VisitComparisonScreen from "../screens/comparison/VisitComparisonScreen";
import ConcernAnswerScreen from "../screens/listings/ConcernAnswerScreen";
import CombinedRankingScreen from "../screens/partnership/CombinedRankingScreen";
import PartnerPhotoViewerScreen from "../screens/partnership/PartnerPhotoViewerScreen";
import PartnershipScreen from "../screens/partnership/PartnershipScreen";
import PartnerVisitScreen from "../screens/partnership/PartnerVisitScreen";
import PropertyScreen from "../screens/properties/PropertyScreen";
import AgentPickerScreen from "../screens/requests/AgentPickerScreen";
import AskAgentScreen from "../screens/requests/AskAgentScreen";
import RequestAnswerScreen from "../screens/requests/RequestAnswerScreen";
import RequestThreadScreen from "../screens/requests/RequestThreadScreen";
import BlockedAuthorListScreen from "../screens/reviews/BlockedAuthorListScreen";
import OwnReviewListScreen from "../screens/reviews/OwnReviewListScreen";
import ReviewDetailScreen from "../screens/reviews/ReviewDetailScreen";
import ReviewEditorScreen from "../screens/reviews/ReviewEditorScreen";
import SellerReportScreen from "../screens/sharing/SellerReportScreen";
import ShareLinkListScreen from "../screens/sharing/ShareLinkListScreen";
import VisitEditorScreen from "../screens/visitEditor/VisitEditorScreen";
import PhotoViewerScreen from "../screens/visits/PhotoViewerScreen";
import VisitDetailScreen from "../screens/visits/VisitDetailScreen";
import VisitListScreen from "../screens/visits/VisitListScreen";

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
  { name: "Property", component: PropertyScreen },

  // Visits
  { name: "OwnVisitList", component: VisitListScreen },
  { name: "VisitEditor", component: VisitEditorScreen, isModal: true },
  { name: "VisitDetail", component: VisitDetailScreen },
  { name: "PhotoViewer", component: PhotoViewerScreen, isModal: true },

  // Reviews
  { name: "ReviewEditor", component: ReviewEditorScreen, isModal: true },
  { name: "ReviewDetail", component: ReviewDetailScreen },
  { name: "OwnReviewList", component: OwnReviewListScreen },
  { name: "BlockedAuthorList", component: BlockedAuthorListScreen },

  // Agents and listings
  { name: "ConcernAnswer", component: ConcernAnswerScreen, isModal: true },
  { name: "AgentDirectory", component: AgentDirectoryScreen },
  { name: "AgentProfile", component: AgentProfileScreen },
  { name: "AgentStats", component: AgentStatsScreen },

  // Second opinions
  { name: "AskAgent", component: AskAgentScreen, isModal: true },
  { name: "AgentPicker", component: AgentPickerScreen },
  { name: "RequestThread", component: RequestThreadScreen },
  { name: "RequestAnswer", component: RequestAnswerScreen, isModal: true },

  // Comparing and sharing
  { name: "VisitComparison", component: VisitComparisonScreen },
  { name: "CombinedRanking", component: CombinedRankingScreen },
  { name: "Partnership", component: PartnershipScreen },
  { name: "PartnerVisit", component: PartnerVisitScreen },
  {
    name: "PartnerPhotoViewer",
    component: PartnerPhotoViewerScreen,
    isModal: true,
  },
  { name: "SellerReport", component: SellerReportScreen },
  { name: "ShareLinkList", component: ShareLinkListScreen },
];
