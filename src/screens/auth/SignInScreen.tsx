import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { useAuthStore, useIsSignedIn } from "@/stores/authStore";
import { showToast } from "@/stores/toastStore";

import { CodeStep } from "./CodeStep";
import { EmailStep } from "./EmailStep";

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  const [email, setEmail] = useState("");
  const [codeRecipient, setCodeRecipient] = useState<string | null>(null);

  const completeSignIn = useEffectEvent(() => {
    const { pendingAction } = useAuthStore.getState();
    Keyboard.dismiss();
    navigation.goBack();
    if (pendingAction) pendingAction();
    else showToast({ tone: "success", message: t("auth.signedIn") });
  });

  // An effect, not a mutation callback, so that the pending action can open the screens that need an account.
  useEffect(() => {
    if (isSignedIn) completeSignIn();
  }, [isSignedIn]);

  useEffect(() => () => useAuthStore.setState({ pendingAction: null }), []);

  return codeRecipient === null ? (
    <EmailStep email={email} onChangeEmail={setEmail} onContinue={setCodeRecipient} />
  ) : (
    <CodeStep email={codeRecipient} onBack={() => setCodeRecipient(null)} />
  );
}
