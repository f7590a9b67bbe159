import { act, fireEvent, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler } from "react-native-gesture-handler/jest-utils";

import {
  advanceTimers,
  getButton,
  getButtonNames,
  navigateTo,
  pressButton,
  selectSegment,
  typeText,
} from "./app";

export async function bookmarkCases(...titles) {
  for (const title of titles) await navigateTo("Cases", title, "Add bookmark");
}

export function getBookmarkTitles() {
  return getButtonNames()
    .filter((name) => name.startsWith("Reorder "))
    .map((name) => name.replace("Reorder ", ""));
}

export async function openNotes() {
  await navigateTo("More", "Saved");
  await selectSegment("Notes");
}

/** Writes a note from the Notes segment, which must be open. */
export async function createNote(body, title = "") {
  await pressButton("New note");
  await typeText("Title", title);
  await typeText("Note", body);
  await pressButton("Save");
}

export async function runAccessibilityAction(label, actionName) {
  fireEvent(getButton(label), "accessibilityAction", { nativeEvent: { actionName } });
  await advanceTimers();
}

function findPanGesture(element) {
  const { gesture } = element.props;
  return gesture?.handlerName === "PanGestureHandler" ? gesture : findPanGesture(element.parent);
}

function firePan(gesture, translation) {
  act(() =>
    fireGestureHandler(gesture, [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.ACTIVE, ...translation },
      { state: State.END, ...translation },
    ]),
  );
}

export async function swipeRowLeft(label, distance = 200) {
  const row = getButton(label);
  fireEvent(row, "layout", { nativeEvent: { layout: { x: 0, y: 0, width: 358, height: 64 } } });
  firePan(findPanGesture(row), { translationX: -distance, velocityX: 0 });
  await advanceTimers();
}

/** Reports a drop as the list does. The gesture needs real layout, so e2e/ covers it. */
export async function dropBookmark(from, to) {
  const list = screen.UNSAFE_getAllByProps({ activationDistance: 20 })[0];
  const data = [...list.props.data];
  data.splice(to, 0, ...data.splice(from, 1));
  act(() => list.props.onDragEnd({ data, from, to }));
  await advanceTimers();
}
