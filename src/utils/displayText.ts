import moment from "moment";

import type { PageKind } from "../types/content";

export const PAGE_KIND_LABELS: Record<PageKind, string> = {
  case: "Cases",
  exam: "Exam",
  ecg: "ECG",
  sign: "Signs",
  handover: "Handover",
  protocol: "Field Protocols",
};

export const MISSING_PAGE_LABEL = "linked page no longer available";

/** `noun` must form its plural with "s". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? "" : "s"}`;
}

/** Joins `items` as "A, B and C". */
export function formatList(items: readonly string[]): string {
  return items.length > 1
    ? `${items.slice(0, -1).join(", ")} and ${items[items.length - 1]}`
    : items.join("");
}

/** Joins the `parts` that are present. The first must be the visible label. */
export function formatAccessibleName(...parts: (string | undefined)[]): string {
  return parts.filter(Boolean).join(", ");
}

export function formatPoints(points: number): string {
  return `${points < 0 ? "−" : "+"}${formatCount(Math.abs(points), "point")}`;
}

export function formatClockTime(time: number): string {
  return moment(time).format("HH:mm");
}

export function formatDateTime(time: number): string {
  return moment(time).format("D MMM YYYY, HH:mm");
}

export function formatIsoDate(isoDate: string): string {
  return moment(isoDate).format("D MMMM YYYY");
}

export function formatTimeAgo(time: number, now: number): string {
  const minutes = moment(now).diff(time, "minutes");
  if (minutes < 1) return "just now";
  return minutes < 60 ? `${minutes} min ago` : `${Math.floor(minutes / 60)} h ago`;
}
