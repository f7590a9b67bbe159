export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const CORNER = { small: 8, inner: 11, button: 14, card: 16, sheet: 28, full: 999 } as const;

/** Minimum target sizes in dp, for gloved hands in a moving vehicle. */
export const TARGET_SIZE = { control: 48, row: 56 } as const;

/** Keeps lines readable on a tablet. */
export const CONTENT_MAX_WIDTH = 640;

/** From this window width, divided by the text scale, buttons show their icons. */
export const WIDE_WIDTH = 370;

/** Below this window width, divided by the text scale, side-by-side controls stack. */
export const NARROW_WIDTH = 300;

/** Below this window height, divided by the text scale, pinned areas scroll with the page. */
export const SHORT_HEIGHT = 640;
