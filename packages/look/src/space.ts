export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { stamp: 5, control: 12, card: 16, pill: 999 } as const;

/** The least width and height of anything that can be tapped. */
export const TOUCH_SIZE = 44;
/** On a tablet, content stays in a centred column of this width. */
export const COLUMN_WIDTH = 680;
