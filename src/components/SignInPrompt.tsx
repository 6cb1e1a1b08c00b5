import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { EmptyState, type EmptyStateProps } from "@/components/ui/EmptyState";
import { useRequireSignIn } from "@/hooks/useRequireSignIn";

/** Tells a guest what a screen would give them, and offers to sign in. */
export function SignInPrompt(props: Omit<EmptyStateProps, "children">): ReactNode {
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn();
  return (
    <EmptyState {...props}>
      <Button label={t("common.signIn")} onPress={requireSignIn} />
    </EmptyState>
  );
}
