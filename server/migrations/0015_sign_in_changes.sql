-- A server on the embedded database remembers who is signed in, until it hears this.
CREATE FUNCTION note_sign_in_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NOTIFY sign_in_changed;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER session_changed AFTER UPDATE OF token_hash, user_id, last_used_at OR DELETE ON sessions
  FOR EACH ROW EXECUTE FUNCTION note_sign_in_change();
--> statement-breakpoint
CREATE TRIGGER user_standing_changed AFTER UPDATE OF id, email, handle, premium_until, suspended_at ON users
  FOR EACH ROW EXECUTE FUNCTION note_sign_in_change();
