import { useNews } from "@pocket/client";
import { useText } from "@pocket/i18n";
import type { IconActionProps } from "@pocket/ui";
import { useNavigation } from "@react-navigation/native";

/** The header's button, with what is unread as its badge. */
export function useNewsAction(): IconActionProps {
  const t = useText();
  const navigation = useNavigation();
  const count = useNews().unread.length;
  return {
    icon: "news",
    testID: "news",
    count,
    label: count > 0 ? t("news.unread", { count }) : t("news.title"),
    onPress: () => navigation.navigate("News"),
  };
}
