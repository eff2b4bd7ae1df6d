import { clsx } from "clsx";
import { useEffect } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useSelector } from "react-redux";

import TermsLink from "../../components/auth/TermsLink";
import WelcomeHeadline from "../../components/auth/WelcomeHeadline";
import WelcomeIllustration from "../../components/auth/WelcomeIllustration";
import Button from "../../components/controls/Button";
import { useApiMutation } from "../../hooks/useApiMutation";
import { useIsShortScreen } from "../../hooks/useIsShortScreen";
import { useServices } from "../../hooks/useServices";
import { selectIsSessionRevoked } from "../../redux/sessionSlice";
import { showErrorToast } from "../../utils/toast";

const WelcomeScreen = ({ navigation }) => {
  const { api, session } = useServices();
  const insets = useSafeAreaInsets();
  const isCompact = useIsShortScreen();
  const signInAsGuest = useApiMutation({
    mutationFn: async () => session.start(await api.createGuest()),
  });
  const isSessionRevoked = useSelector(selectIsSessionRevoked);

  useEffect(() => {
    if (isSessionRevoked) showErrorToast({ code: "session_ended" });
  }, [isSessionRevoked]);

  return (
    <ScrollView bounces={false} contentContainerClassName="grow">
      <WelcomeIllustration />
      <View
        className={clsx(
          "rounded-t-card bg-surface",
          isCompact ? "px-gutter" : "px-6",
        )}
        style={{ paddingBottom: insets.bottom }}
      >
        <WelcomeHeadline isCompact={isCompact} />
        <View
          className={clsx("gap-2.5", isCompact ? "flex-row flex-wrap" : "mb-1")}
        >
          <Button
            label="Create account"
            variant="gradient"
            isCompact={isCompact}
            className="grow"
            onPress={() => navigation.navigate("CreateAccount")}
          />
          <Button
            label="Sign in"
            variant="secondary"
            isCompact={isCompact}
            className="grow"
            onPress={() => navigation.navigate("SignIn")}
          />
        </View>
        <Button
          label="Continue as guest"
          variant="text"
          isCompact={isCompact}
          isLoading={signInAsGuest.isPending}
          onPress={() => signInAsGuest.mutate()}
        />
        <TermsLink />
      </View>
    </ScrollView>
  );
};

export default WelcomeScreen;
