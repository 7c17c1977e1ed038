import { useAccount, useClientState } from "@pocket/client";
import { useText } from "@pocket/i18n";
import { Button, Notice, Text, View, WelcomeArt } from "@pocket/ui";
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
        <Button
          variant={isTablet ? "outline" : "primary"}
          label={t("account.signUp")}
          onPress={() => navigation.navigate("SignIn", { mode: "signUp" })}
        />
        <Button
          variant="outline"
          label={t("account.child")}
          onPress={() => navigation.navigate("JoinCode")}
        />
        <Button
          variant="quiet"
          label={t("account.signIn")}
          onPress={() => navigation.navigate("SignIn", { mode: "signIn" })}
        />
      </View>
      <LanguageChoice onChange={(locale) => account.chooseLocale(locale)} />
    </Screen>
  );
}
