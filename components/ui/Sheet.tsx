import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Modal, Portal } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radii, space } from "@/lib/theme/tokens";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { KeyboardRoom } from "./KeyboardRoom";
import { Row } from "./Row";

export interface SheetProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  children: ReactNode;
  /** Stays in view while the rest scrolls. */
  footer?: ReactNode;
}

/** A bottom sheet over a scrim. It steps aside while another screen covers its own. */
export function Sheet({ title, isOpen, onClose, children, footer }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isScreenInView = useIsFocused();
  // Portals stack in the order they mount, so the sheet opened last lies on top.
  if (!isOpen || !isScreenInView) return null;
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel="Dismiss"
        style={styles.modal}
        contentContainerStyle={styles.stage}
      >
        <KeyboardRoom style={[styles.stage, { paddingTop: insets.top + space.xl }]}>
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            style={[styles.sheet, { paddingBottom: insets.bottom }]}
          >
            <Row style={styles.header}>
              <AppText role="heading" variant="panelTitle" style={styles.title}>
                {title}
              </AppText>
              <IconButton icon="close" label="Close" color="softInk" onPress={onClose} />
            </Row>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
            {footer && <View style={styles.content}>{footer}</View>}
          </View>
        </KeyboardRoom>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  modal: { marginTop: 0, marginBottom: 0 },
  stage: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.surface,
  },
  header: { paddingTop: space.sm, paddingLeft: space.md, paddingRight: space.xs },
  title: { flex: 1 },
  content: { gap: space.md, padding: space.md, paddingTop: space.xs },
});
