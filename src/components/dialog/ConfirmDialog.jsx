import { ScrollView, StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { Modal, Portal } from "react-native-paper";
import { AppButton } from "@/components/button/AppButton";
import { AppText } from "@/components/common/AppText";
import { IconBadge } from "@/components/common/IconBadge";
import { RADII, SPACING } from "@/constants/theme";
import { useAppTheme } from "@/contexts/AppThemeContext";
import { useIsTouchable } from "@/hooks/useIsTouchable";
import { useOverlay } from "@/hooks/useOverlay";
import { useTranslation } from "@/hooks/useTranslation";

/**
 * A question with two equal buttons. `children`, such as a field, go above the buttons. While
 * `isLoading` the action is under way, so it cannot be cancelled.
 */
export function ConfirmDialog({
  isVisible,
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isLoading,
  onConfirm,
  onCancel,
  children,
}) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const isTouchable = useIsTouchable(isVisible);
  const buttonStyle = [styles.button, !isTouchable && styles.untouchable];
  const surfaceStyle = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  useOverlay(isVisible);

  return (
    <Portal>
      <Modal
        visible={isVisible}
        dismissable={isTouchable}
        dismissableBackButton
        onDismiss={isLoading ? undefined : onCancel}
        overlayAccessibilityLabel={t("common.close")}
        style={[styles.container, { paddingBottom: SPACING.xl + keyboardHeight }]}
        contentContainerStyle={[styles.dialog, surfaceStyle]}
      >
        <ScrollView
          role="alertdialog"
          aria-label={title}
          aria-hidden={!isVisible}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          style={!isVisible && styles.untouchable}
          contentContainerStyle={styles.content}
        >
          {icon && (
            <IconBadge icon={icon} size="large" tone={isDestructive ? "error" : "primary"} />
          )}
          <AppText role="heading" variant="header" align="center">
            {title}
          </AppText>
          {message ? (
            <AppText color="onSurfaceVariant" align="center">
              {message}
            </AppText>
          ) : null}
          {children}
          <View style={styles.buttons}>
            <AppButton
              variant="neutral"
              label={cancelLabel ?? t("common.cancel")}
              disabled={isLoading}
              style={buttonStyle}
              onPress={onCancel}
            />
            <AppButton
              variant={isDestructive ? "destructive" : "filled"}
              label={confirmLabel}
              isLoading={isLoading}
              style={buttonStyle}
              onPress={onConfirm}
            />
          </View>
        </ScrollView>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", padding: SPACING.xl },
  dialog: {
    width: "100%",
    maxWidth: 380,
    maxHeight: "100%",
    borderRadius: RADII.dialog,
    borderWidth: 1,
  },
  untouchable: { pointerEvents: "none" },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xl },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm, marginTop: SPACING.sm },
  button: { flexGrow: 1, minWidth: "45%" },
});
