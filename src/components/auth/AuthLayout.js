import { View } from "react-native";

import { ERROR_MESSAGES } from "../../constants/errorMessages";
import Button from "../controls/Button";
import Typography from "../display/Typography";
import Screen from "../layout/Screen";
import ScrollContent from "../layout/ScrollContent";
import StackHeader from "../layout/StackHeader";

/** The frame of a sign-in step: a large title over the fields of `form`, and its submit button. */
const AuthLayout = ({ title, message, form, submitLabel, children }) => (
  <Screen
    header={<StackHeader />}
    offlineMessage={ERROR_MESSAGES.offline}
    actions={
      <Button
        label={submitLabel}
        className="grow"
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    }
  >
    <ScrollContent className="gap-5 px-gutter">
      <View className="gap-1.5">
        <Typography role="heading" variant="title">
          {title}
        </Typography>
        <Typography tone="secondary">{message}</Typography>
      </View>
      {children}
    </ScrollContent>
  </Screen>
);

export default AuthLayout;
