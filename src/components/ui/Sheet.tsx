import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { type ReactNode, useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Keyboard, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { radii, SCREEN_MARGIN, shadows, spacing } from "@/constants/layout";
import { createStylesHook } from "@/contexts/ThemeContext";

import { Text } from "./Text";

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
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  const requestClose = useEffectEvent(onClose);

  useEffect(() => {
    if (!isOpen) return;
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    isPresentedRef.current = true;
    const backSubscription = BackHandler.addEventListener("hardwareBackPress", () => {
      requestClose();
      return true;
    });
    return () => {
      backSubscription.remove();
      // Dismissing a modal that the user already dismissed stops it from opening again.
      if (isPresentedRef.current) modal?.dismiss();
      isPresentedRef.current = false;
    };
  }, [isOpen]);

  function handleDismiss(): void {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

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
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.md }]}
        >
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
    </BottomSheetModal>
  );
}

// The library's own backdrop, background and handle carry English accessibility labels.
function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t("common.close")}
      accessibilityHint={t("common.close")}
    />
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

export function SheetHandle(): ReactNode {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const useStyles = createStylesHook((colors) => ({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
    pointerEvents: "none",
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: "center",
    marginVertical: 10,
    borderRadius: radii.full,
    backgroundColor: colors.control,
  },
  content: { gap: spacing.md, paddingHorizontal: SCREEN_MARGIN },
  header: { minHeight: 36, flexDirection: "row", alignItems: "center", gap: spacing.md },
  title: { flex: 1 },
}));
