// A share link, which a phone hands to the app in place of opening the server's page.
export { default } from "../spot/[id]";
