import { useAccount, useClientState } from "@pocket/client";
import { useText } from "@pocket/i18n";
import { Button, type ButtonProps, Notice, Text, View, WelcomeArt } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useEffect } from "react";

import { LanguageChoice } from "../../../frame/LanguageChoice.tsx";
import { Screen } from "../../../frame/Screen.tsx";
import { LeftBehindWrites } from "../LeftBehindWrites.tsx";
import { Profiles } from "./Profiles.tsx";

export function WelcomeScreen(): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const account = useAccount();
  const endedBy = useClientState((state) => state.endedBy);
  const link = useClientState((state) => state.link);
  const children = useClientState((state) => state.profiles).filter(({ isChild }) => isChild);
  const isTablet = children.length > 0;
  useEffect(() => {
    if (link) navigation.navigate("JoinCode");
  }, [link, navigation]);
  // Whoever was signed out has an account, and must not start a second family by mistake.
  const wasSignedOut = endedBy === "unauthenticated";
  const accountButton = (mode: "signIn" | "signUp", variant: ButtonProps["variant"]): ReactElement => (
    <Button
      variant={variant}
      label={t(`account.${mode}`)}
      onPress={() => navigation.navigate("SignIn", { mode })}
    />
  );
  return (
    <Screen>
      {isTablet ? (
        <Profiles profiles={children} />
      ) : (
        <View className="grow items-center justify-center gap-2 pt-6">
          <WelcomeArt />
          <Text role="heading" variant="display" center>
            {t("common.appName")}
          </Text>
          <Text tone="muted" center>
            {t("account.tagline")}
          </Text>
        </View>
      )}
      {endedBy && <Notice message={t(`errors.${endedBy}`)} />}
      <LeftBehindWrites />
      <View className="gap-2">
        {accountButton(wasSignedOut ? "signIn" : "signUp", isTablet ? "outline" : "primary")}
        <Button
          variant="outline"
          label={t("account.child")}
          onPress={() => navigation.navigate("JoinCode")}
        />
        {accountButton(wasSignedOut ? "signUp" : "signIn", "quiet")}
      </View>
      <LanguageChoice onChange={(locale) => account.chooseLocale(locale)} />
    </Screen>
  );
}
