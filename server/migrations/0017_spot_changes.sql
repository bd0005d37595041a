-- A server on the embedded database remembers a route's spots, until it hears this.
CREATE FUNCTION note_spots_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- On PostgreSQL nobody listens, and notifying would make writers commit one at a time.
  IF 'spots_changed' IN (SELECT pg_listening_channels()) THEN NOTIFY spots_changed; END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER any_spot_written AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON spots
  FOR EACH STATEMENT EXECUTE FUNCTION note_spots_change();
--> statement-breakpoint
CREATE TRIGGER any_membership_written AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON memberships
  FOR EACH STATEMENT EXECUTE FUNCTION note_spots_change();
