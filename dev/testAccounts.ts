/** The one-tap logins of `npm start`. */
export const TEST_ACCOUNTS = {
  Free: { handle: "test_free" },
  Premium: { handle: "test_premium", isPremium: true },
  Admin: { handle: "test_admin" },
} as const;
