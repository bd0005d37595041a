export const COLLECTIONS_PITCH = {
  icon: "bookmark-outline",
  title: "Keep your best spots together",
  message: "A collection is a named list of spots, for yourself or to show on your profile.",
} as const;
