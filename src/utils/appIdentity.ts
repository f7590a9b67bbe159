export const APP_NAME = "Paramedic Case Card";
export const APP_PURPOSE = "A memory aid for what to ask, examine and record.";
