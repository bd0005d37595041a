import { NavigationRouteContext, useIsFocused } from "@react-navigation/native";
import { Activity, use, useEffect, useState, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { Modal, Portal } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { t } from "@/core/i18n";
import { useOverlay } from "@/hooks/shell/use-overlay";
import { useKeyboardHeight } from "@/hooks/use-is-keyboard-open";
import { useScreenOwner } from "@/hooks/use-screen-owner";
import { askToDiscard } from "@/lib/feedback/confirmation";
import { onAccountChange } from "@/lib/session/sessionStore";
import { columns, useIsWide } from "@/lib/theme/layout";
import { themedStyles } from "@/lib/theme/theme";
import { radii, space } from "@/lib/theme/tokens";
import { AppText } from "./AppText";
import { FocusTrap } from "./FocusTrap";
import { IconButton } from "./IconButton";
import { FieldScroll } from "./KeyboardRoom";
import { Row } from "./Row";

export interface SheetProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  children: ReactNode;
  /** Stays in view while the rest scrolls. */
  footer?: ReactNode;
  /** It holds input that closing would lose, so it asks first. */
  isChanged?: boolean;
}

/** A bottom sheet over a scrim, or a dialog on a wide screen. While another screen covers its own, it hides and keeps its text. */
export function Sheet({ isOpen, ...sheet }: SheetProps): ReactNode {
  // Portals stack in the order they mount, so the sheet opened last lies on top.
  return isOpen ? <OpenSheet {...sheet} /> : null;
}

function OpenSheet({
  title,
  onClose,
  children,
  footer,
  isChanged,
}: Omit<SheetProps, "isOpen">): ReactNode {
  const isWide = useIsWide();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const covered = Math.max(insets.bottom, useKeyboardHeight());
  const [marginBottom, paddingBottom] = isWide ? [covered, 0] : [0, covered];
  // On iOS, Paper's modal gives its content no height to flex within.
  const maxHeight = useWindowDimensions().height - insets.top - space.xl - marginBottom;
  // A portal draws its content outside the screen, where `useRoute` would throw.
  const route = use(NavigationRouteContext);
  const isScreenInView = useIsFocused();
  const [isAsking, setIsAsking] = useState(false);
  const close = async (): Promise<void> => {
    if (!isChanged) return onClose();
    setIsAsking(true);
    if (await askToDiscard()) onClose();
    setIsAsking(false);
  };
  // Back takes the sheet out of the history, so it enters again once the question is answered.
  useOverlay(close, isScreenInView && !isAsking);
  const { isReplaced } = useScreenOwner();
  useEffect(() => onAccountChange(() => isReplaced() && onClose()), [isReplaced, onClose]);
  return (
    <Portal>
      <NavigationRouteContext value={route}>
        <Activity mode={isScreenInView ? "visible" : "hidden"}>
          <Modal
            visible
            onDismiss={close}
            overlayAccessibilityLabel={t("Dismiss")}
            style={[styles.modal, !isWide && styles.atBottom, { marginBottom }]}
            contentContainerStyle={[styles.sheet, isWide && [columns.dialog, styles.dialog]]}
          >
            <FocusTrap
              role="dialog"
              aria-modal
              aria-label={title}
              style={{ maxHeight, paddingBottom }}
            >
              <Row style={styles.header}>
                <AppText role="heading" variant="panelTitle" style={styles.title}>
                  {title}
                </AppText>
                <IconButton icon="close" label={t("Close")} color="softInk" onPress={close} />
              </Row>
              <FieldScroll contentContainerStyle={styles.content}>{children}</FieldScroll>
              {footer && <View style={styles.content}>{footer}</View>}
            </FocusTrap>
          </Modal>
        </Activity>
      </NavigationRouteContext>
    </Portal>
  );
}

const useStyles = themedStyles((colors) => ({
  modal: { marginTop: 0 },
  atBottom: { justifyContent: "flex-end" },
  dialog: { borderRadius: radii.panel },
  sheet: {
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.surface,
  },
  header: { paddingTop: space.sm, paddingLeft: space.md, paddingRight: space.xs },
  title: { flex: 1, paddingVertical: space.xs },
  content: { gap: space.md, padding: space.md, paddingTop: space.xs },
}));
