// The design tokens, for props that take a value instead of a class name.
import tokens from "./designTokens.json";

export const COLORS = tokens.colors;

export const SHADOW_STYLE = { boxShadow: tokens.boxShadow };

export const GUTTER_WIDTH = parseInt(tokens.spacing.gutter, 10);

export const CARD_RADIUS = parseInt(tokens.borderRadius.card, 10);

/** The colors of text and icons. `muted` is the secondary color for gray surfaces. */
export const TONE_COLORS = {
  default: COLORS.foreground.DEFAULT,
  body: COLORS.foreground.body,
  muted: COLORS.foreground.muted,
  secondary: COLORS.foreground.secondary,
  inverse: COLORS.foreground.inverse,
  accent: COLORS.accent.text,
  rating: COLORS.rating.text,
  danger: COLORS.danger.DEFAULT,
};

/** The tinted background that belongs behind each tone. */
export const TONE_BACKGROUND_CLASSES = {
  muted: "bg-surface-muted",
  accent: "bg-accent-subtle",
  rating: "bg-rating-subtle",
  danger: "bg-danger-subtle",
  inverse: "bg-surface-inverse",
};
