// An invite link opens this path on a phone. In a browser the server's page has it, and leads to /invite.
export { default } from "../invite/[code]";
