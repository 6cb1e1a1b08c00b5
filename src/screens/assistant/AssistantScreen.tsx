import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/layout/Screen";
import { SignInPrompt } from "@/components/SignInPrompt";
import { useRestaurantParam } from "@/hooks/useRestaurantParam";
import { useIsSignedIn } from "@/stores/authStore";

import { AssistantHeader } from "./AssistantHeader";
import { Conversation } from "./Conversation";

export function AssistantScreen({ route }: StaticScreenProps<{ restaurantId?: string } | undefined>): ReactNode {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  useRestaurantParam(route.params?.restaurantId);

  return (
    <Screen>
      {isSignedIn ? (
        <Conversation />
      ) : (
        <>
          <AssistantHeader />
          <SignInPrompt illustration="cook" title={t("assistant.guest.title")} message={t("assistant.guest.message")} />
        </>
      )}
    </Screen>
  );
}
