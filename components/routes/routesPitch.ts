export const ROUTES_PITCH = {
  icon: "trail-sign-outline",
  title: "Pick several spots in one trip",
  message: "Choose your stops, and Plumward finds the fastest order on foot, by bike or by car.",
} as const;
