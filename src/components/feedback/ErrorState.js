import { getErrorIcon, getErrorMessage } from "../../utils/errors";

import EmptyState from "./EmptyState";

const TITLES = { offline: "No connection", not_found: "Nothing here" };

const ErrorState = ({ error, onRetry }) => (
  <EmptyState
    icon={getErrorIcon(error)}
    secondaryIcon="cloud"
    title={TITLES[error.code] ?? "This didn't load"}
    message={getErrorMessage(error)}
    action={
      error.code === "not_found"
        ? null
        : { label: "Retry", variant: "secondary", onPress: onRetry }
    }
  />
);

export default ErrorState;
