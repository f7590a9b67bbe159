import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ActionBar } from "../../components/common/ActionBar";
import { Button } from "../../components/common/Button";
import { Callout } from "../../components/common/Callout";
import { ConfirmSheet } from "../../components/common/ConfirmSheet";
import { IconButton } from "../../components/common/IconButton";
import { MessageBar } from "../../components/common/MessageBar";
import { RowGroup } from "../../components/common/RowGroup";
import { SCREEN_PADDING } from "../../components/common/Screen";
import { StackHeader } from "../../components/common/StackHeader";
import { NoteField } from "../../components/saved/NoteField";
import { useNoteEditor } from "../../hooks/useNoteEditor";
import { SPACE } from "../../theme/metrics";
import type { NoteDraft } from "../../types/userData";
import { ScreenFrame } from "../common/ScreenFrame";
import { LinkedPageRow } from "./LinkedPageRow";

/** Room between the caret and the footer, in dp, for a field's error. */
const CARET_CLEARANCE = 48;

interface NoteFormProps {
  original: NoteDraft;
  isSaved: boolean;
}

export function NoteForm({ original, isSaved }: NoteFormProps): ReactElement {
  const editor = useNoteEditor(original);
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  const footer = (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
    >
      {editor.errorMessage && <MessageBar tone="error" message={editor.errorMessage} />}
      <ActionBar>
        <Button label="Save" disabled={!editor.canSave} onPress={() => editor.saveNote()} />
      </ActionBar>
    </KeyboardStickyView>
  );

  return (
    <ScreenFrame
      header={
        <StackHeader
          title="Note"
          actions={
            isSaved && (
              <IconButton
                label="Delete note"
                icon="trash-outline"
                color="danger"
                onPress={editor.deleteNote}
              />
            )
          }
        />
      }
      footer={footer}
    >
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.form}
      >
        <Callout message="Do not enter patient-identifying details." />
        {original.pageId && (
          <RowGroup>
            <LinkedPageRow pageId={original.pageId} />
          </RowGroup>
        )}
        <NoteField control={editor.control} name="title" label="Title" />
        <NoteField control={editor.control} name="body" label="Note" />
      </KeyboardAwareScrollView>
      {editor.isConfirmingDiscard && (
        <ConfirmSheet
          title="Discard changes?"
          message="What you typed hasn’t been saved, and will be lost."
          confirmLabel="Discard changes"
          confirmIcon="trash-outline"
          onConfirm={editor.confirmDiscard}
          onCancel={editor.cancelDiscard}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  form: { ...SCREEN_PADDING, gap: SPACE.md },
});
