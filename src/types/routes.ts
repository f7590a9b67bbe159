import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { Section } from "./content";

export type TabRoutes = {
  Cases: undefined;
  Exam: undefined;
  ECG: undefined;
  Signs: undefined;
  More: undefined;
};

export type StackRoutes = {
  Tabs: undefined;
  Page: { pageId: string };
  TemplateReader: { title: string; section: Section };
  Protocols: undefined;
  Saved: undefined;
  /** `noteId` opens a saved note or a draft. Without it the note is new, linked to `pageId`. */
  NoteEditor: { noteId?: string; pageId?: string };
  Settings: undefined;
  About: undefined;
};

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;
