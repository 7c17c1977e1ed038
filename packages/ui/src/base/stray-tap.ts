import { useState } from "react";

import type { Press } from "./element-props.ts";

const DOUBLE_TAP_MS = 450;
const DOUBLE_TAP_REACH = 32;

let last = { control: "", at: -Infinity, x: 0, y: 0 };

/** Whether this is the second half of a double tap, landing on a control that has just come to lie under the finger. */
export function isStrayTap(control: string, event?: Press): boolean {
  // A press by keyboard or screen reader has no place.
  if (!event?.nativeEvent.pageX) return false;
  const { pageX: x, pageY: y, pointerType, detail = 0 } = event.nativeEvent;
  // Browsers count a mouse's clicks by the system's own setting.
  const isSecond =
    pointerType === "mouse"
      ? detail > 1
      : event.timeStamp - last.at < DOUBLE_TAP_MS && Math.hypot(x - last.x, y - last.y) < DOUBLE_TAP_REACH;
  if (isSecond && control !== last.control) return true;
  last = { control, at: event.timeStamp, x, y };
  return false;
}

// Where a dialog's confirming button can lie: from the window's middle, and from its lower edge.
const CENTRED_BUTTON = { above: 90, below: 170 };
const LOW_BUTTON_REACH = 240;

type Place = "flex-start" | "center" | "flex-end";

function placeClearOfFinger(windowHeight: number): Place {
  const fromMiddle = last.y - windowHeight / 2;
  if (fromMiddle < -CENTRED_BUTTON.above || fromMiddle > CENTRED_BUTTON.below) return "center";
  return last.y < windowHeight - LOW_BUTTON_REACH ? "flex-end" : "flex-start";
}

/** Where a dialog goes, so that its confirming button does not appear under the finger that opened it. */
export function usePlaceClearOfFinger(isOpen: boolean, windowHeight: number): Place {
  const [{ wasOpen, place }, setState] = useState({ wasOpen: false, place: "center" as Place });
  if (isOpen !== wasOpen)
    setState({ wasOpen: isOpen, place: isOpen ? placeClearOfFinger(windowHeight) : place });
  return place;
}
