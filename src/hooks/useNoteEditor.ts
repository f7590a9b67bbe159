import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { type Control, useForm, useWatch } from "react-hook-form";
import { useStore } from "zustand";

import type { NoteDraft, NoteText } from "../types/userData";
import { getLengthError, isBlank } from "../utils/noteRules";
import { useAppStateListener } from "./useAppStateListener";
import { useAppStores } from "./useAppStores";

interface NoteEditor {
  control: Control<NoteText>;
  canSave: boolean;
  errorMessage: string | undefined;
  isConfirmingDiscard: boolean;
  saveNote(): Promise<void>;
  deleteNote(): Promise<void>;
  confirmDiscard(): void;
  cancelDiscard(): void;
}

/** `original` is the saved note, or an empty one. A stored draft of it takes precedence. */
export function useNoteEditor(original: NoteDraft): NoteEditor {
  const { notes, snackbar } = useAppStores();
  const navigation = useNavigation();
  const draft = useStore(notes, (state) => state.findDraft(original.id));
  const initialText = draft ?? original;
  const { control, handleSubmit, formState } = useForm<NoteText>({
    defaultValues: { title: initialText.title, body: initialText.body },
  });
  const [title, body] = useWatch({ control, name: ["title", "body"] });
  const [errorMessage, setErrorMessage] = useState<string>();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const [isFinished, setIsFinished] = useState(false);

  const typedNote = { id: original.id, pageId: original.pageId, title, body };
  const isEdited = title !== original.title || body !== original.body || draft !== undefined;
  const hasUnsavedText = isEdited && !isFinished;

  usePreventRemove(hasUnsavedText, ({ data }) => setBlockedAction(data.action));
  useAppStateListener((status) => {
    if (status !== "active" && hasUnsavedText) notes.getState().saveDraft(typedNote);
  });
  // Leaving from an effect lets usePreventRemove release first, and leaves once on a double tap.
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  async function finishEditing(action: () => Promise<void>, failure: string): Promise<void> {
    setErrorMessage(undefined);
    try {
      await action();
      setIsFinished(true);
    } catch {
      setErrorMessage(failure);
    }
  }

  async function saveTypedNote(): Promise<void> {
    if (isEdited) await notes.getState().saveNote(typedNote);
    snackbar.getState().show({ text: "Note saved" });
  }

  const isWithinLimits = !getLengthError("title", title) && !getLengthError("body", body);

  return {
    control,
    canSave: !isBlank(body) && isWithinLimits && !formState.isSubmitting,
    errorMessage,
    isConfirmingDiscard: blockedAction !== undefined,

    saveNote: handleSubmit(() =>
      finishEditing(saveTypedNote, "Couldn’t save. Your text is still here."),
    ),

    deleteNote() {
      // Undo restores the draft too, so unsaved edits come back with the note.
      if (hasUnsavedText) notes.getState().saveDraft(typedNote);
      return finishEditing(
        () => notes.getState().deleteNote(original.id),
        "Couldn’t delete the note. Try again.",
      );
    },

    confirmDiscard() {
      notes.getState().deleteDraft(original.id);
      setBlockedAction(undefined);
      if (blockedAction) navigation.dispatch(blockedAction);
    },

    cancelDiscard: () => setBlockedAction(undefined),
  };
}
