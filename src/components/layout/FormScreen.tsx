import { type ReactNode, useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { InvalidFieldsContext } from "@/components/ui/Field";
import { SCREEN_MARGIN, spacing } from "@/constants/layout";

import { Screen } from "./Screen";
import { ScreenFooter } from "./ScreenFooter";
import { ScreenHeader, type ScreenHeaderProps } from "./ScreenHeader";

// What stays visible under the focused field.
const FIELD_ACTIONS_HEIGHT = 64;
const SUGGESTIONS_HEIGHT = 150;

interface FormScreenProps extends Omit<ScreenHeaderProps, "isGrouped"> {
  children: ReactNode;
  /** The pinned buttons. */
  footer?: ReactNode;
  /** Each increment scrolls to the first field that shows an error. */
  failedSubmitCount?: number;
  /** Keeps the first suggestions under the focused field above the keyboard too. */
  hasSuggestions?: boolean;
}

function measureOffset(view: View, container: View): Promise<number> {
  return new Promise((resolve) => view.measureLayout(container, (_x, y) => resolve(y)));
}

/** A scrolling form that keeps the focused field and the footer above the keyboard. */
export function FormScreen({
  children,
  footer,
  failedSubmitCount = 0,
  hasSuggestions,
  ...headerProps
}: FormScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const [invalidFields] = useState(() => new Set<View>());
  const [footerHeight, setFooterHeight] = useState(0);

  useEffect(() => {
    const content = contentRef.current;
    if (!content || invalidFields.size === 0) return;
    void Promise.all([...invalidFields].map((field) => measureOffset(field, content))).then((offsets) =>
      scrollRef.current?.scrollTo({ y: Math.max(0, Math.min(...offsets) - spacing.sm) }),
    );
  }, [failedSubmitCount, invalidFields]);

  return (
    <Screen>
      <ScreenHeader {...headerProps} />
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + (hasSuggestions ? SUGGESTIONS_HEIGHT : FIELD_ACTIONS_HEIGHT)}
        keyboardShouldPersistTaps="handled"
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <InvalidFieldsContext value={invalidFields}>{children}</InvalidFieldsContext>
        </View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <ScreenFooter onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
            {footer}
          </ScreenFooter>
        </KeyboardStickyView>
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.xl },
});
