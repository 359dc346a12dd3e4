export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const CORNER_RADIUS = 12;
export const TOUCH_TARGET = 44;
export const CONTROL_HEIGHT = 48;
