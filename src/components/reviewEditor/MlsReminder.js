import { useEffect, useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import {
  preferencesChanged,
  selectPreferences,
} from "../../redux/preferencesSlice";
import Notice from "../display/Notice";

/** Visible only the first time that it is mounted. */
const MlsReminder = () => {
  const dispatch = useDispatch();
  const { hasSeenMlsReminder } = useSelector(selectPreferences);
  const [isVisible] = useState(!hasSeenMlsReminder);

  useEffect(() => {
    dispatch(preferencesChanged({ hasSeenMlsReminder: true }));
  }, [dispatch]);

  if (!isVisible) return null;
  return (
    <Notice
      icon="info"
      tone="muted"
      title="Check your MLS rules first"
      message="Some limit what you can say in public about another broker's listing."
    />
  );
};

export default MlsReminder;
