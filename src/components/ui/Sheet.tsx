import { BottomSheetModal, BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { type PropsWithChildren, type ReactNode, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ScreenFooter } from "@/components/layout/ScreenFooter";
import { SCREEN_MARGIN, spacing } from "@/constants/layout";

import { SheetBackdrop, SheetBackground, SheetHandle } from "./SheetParts";
import { Text } from "./Text";
import { useSheetPresentation } from "./useSheetPresentation";

export interface SheetProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet, not when `isOpen` turns false. */
  onClose: () => void;
  title: string;
  /** Keeps `title` for screen readers only. */
  isTitleHidden?: boolean;
  /** False leaves vertical drags to the content, such as a picker wheel. */
  isContentDraggable?: boolean;
  /** Shown beside the title. */
  action?: ReactNode;
  /** Buttons that stay in view while the content scrolls. */
  footer?: ReactNode;
  /** Rendered in a portal at the root, so outside the screen's own contexts. */
  children: ReactNode;
}

/** A modal bottom sheet that fits its content and scrolls when the content is taller than the screen. */
export function Sheet({
  isOpen,
  onClose,
  title,
  isTitleHidden,
  isContentDraggable = true,
  action,
  footer,
  children,
}: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { modalRef, handleDismiss } = useSheetPresentation(isOpen, onClose);
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = (footer ? footerHeight : insets.bottom) + spacing.md;

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      enableContentPanningGesture={isContentDraggable}
      stackBehavior="push"
      topInset={insets.top}
      maxDynamicContentSize={height - insets.top - spacing.xl}
      keyboardBlurBehavior="restore"
      containerComponent={SheetContainer}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      <View role="dialog" aria-label={title} onAccessibilityEscape={onClose} style={styles.dialog}>
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View style={[styles.content, { paddingBottom }]}>
            {!isTitleHidden && (
              <View style={styles.header}>
                <Text role="heading" variant="title" numberOfLines={3} style={styles.title}>
                  {title}
                </Text>
                {action}
              </View>
            )}
            {children}
          </View>
        </BottomSheetScrollView>
        {footer ? (
          <View style={styles.footer} onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
            <ScreenFooter>{footer}</ScreenFooter>
          </View>
        ) : null}
      </View>
    </BottomSheetModal>
  );
}

/** VoiceOver skips only the siblings of a modal view, and this view is the navigator's sibling. */
function SheetContainer({ children }: PropsWithChildren): ReactNode {
  return (
    <View accessibilityViewIsModal style={styles.container}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, pointerEvents: "box-none" },
  dialog: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: SCREEN_MARGIN },
  header: { minHeight: 36, flexDirection: "row", alignItems: "center", gap: spacing.md },
  title: { flex: 1 },
  // Overlays the content's padding, because the library sizes the sheet from the scroll view's content alone.
  footer: { position: "absolute", left: 0, right: 0, bottom: 0 },
});
