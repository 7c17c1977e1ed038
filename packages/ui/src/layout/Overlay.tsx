import { colors } from "@pocket/theme";
import type { ReactElement, ReactNode } from "react";
import { BackHandler, KeyboardAvoidingView, Platform, Pressable, useWindowDimensions } from "react-native";
import Modal from "react-native-modal";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useReducedMotion } from "../base/motion.ts";
import { usePlaceClearOfFinger } from "../base/stray-tap.ts";
import { ToastHost } from "../feedback/Toast.tsx";
import { ParentOverlay, useOverlayTurn } from "./open-overlays.ts";

// react-native-modal always listens for Android's back button, which react-native-web logs as an error.
if (Platform.OS === "web") BackHandler.addEventListener = () => ({ remove() {} });

export interface OverlayProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** A stray tap beside it must not lose what was typed. */
  holdsInput?: boolean;
  /** Back opened it, and the opener hears the next one too. */
  answersBack?: boolean;
  children?: ReactNode;
}

export function Overlay({
  visible,
  title,
  onClose,
  holdsInput,
  answersBack,
  kind,
  children,
}: OverlayProps & { kind: "sheet" | "dialog" }): ReactElement {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const reducedMotion = useReducedMotion();
  const { id, isShown, onHidden } = useOverlayTurn(visible, onClose, !answersBack);
  const dialogPlace = usePlaceClearOfFinger(visible, height);
  const slides = kind === "sheet" && !reducedMotion;
  // react-native-modal hands these on to React Native's Modal, which calls onRequestClose on Escape.
  const passedOn = { onRequestClose: onClose, "aria-label": title, navigationBarTranslucent: true };
  return (
    <Modal
      {...passedOn}
      isVisible={isShown}
      onModalHide={onHidden}
      onBackButtonPress={onClose}
      animationIn={slides ? "slideInUp" : "fadeIn"}
      animationOut={slides ? "slideOutDown" : "fadeOut"}
      animationInTiming={220}
      animationOutTiming={160}
      backdropTransitionOutTiming={160}
      backdropOpacity={0.45}
      customBackdrop={
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={holdsInput ? undefined : onClose}
          style={{ flex: 1, backgroundColor: colors.ink }}
        />
      }
      deviceWidth={width}
      deviceHeight={height}
      statusBarTranslucent
      useNativeDriver={Platform.OS !== "web"}
      style={{ margin: 0 }}
    >
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        onAccessibilityEscape={onClose}
        style={{
          flex: 1,
          paddingTop: top + 24,
          alignItems: "center",
          justifyContent: kind === "sheet" ? "flex-end" : dialogPlace,
          marginBottom: kind === "sheet" ? 0 : bottom,
        }}
      >
        <ParentOverlay value={id}>{children}</ParentOverlay>
      </KeyboardAvoidingView>
      <ToastHost />
    </Modal>
  );
}
