-- Serializes writes to the aggregates that all users share (coverage and score counts).
-- Lock order in every transaction: the user's row, then this lock, then aggregate rows.
CREATE FUNCTION lock_community() RETURNS void LANGUAGE sql
RETURN pg_advisory_xact_lock(hashtext('turas_community'));

CREATE FUNCTION lock_community_before_write() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM lock_community();
    RETURN OLD;
END $$;

-- PostgreSQL delivers equal payloads of one transaction once, at commit.
CREATE FUNCTION notify_live_event(event_type text, id uuid DEFAULT NULL) RETURNS void LANGUAGE sql
RETURN pg_notify('live_events', json_build_object('type', event_type, 'id', id)::text);

CREATE FUNCTION notify_community_changed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM notify_live_event('community_changed');
    RETURN NULL;
END $$;

ALTER TABLE users ADD COLUMN walker_handle uuid NOT NULL UNIQUE DEFAULT gen_random_uuid();

-- The only source of names and handles that other users receive.
CREATE VIEW named_walkers AS
SELECT id AS user_id, walker_handle, display_name
FROM users
WHERE route_visibility = 'public_named';

-- The cascade deletes rows that two users share, such as mutual blocks.
CREATE TRIGGER lock_community BEFORE DELETE ON users
FOR EACH ROW EXECUTE FUNCTION lock_community_before_write();

CREATE TRIGGER notify_name_changed AFTER UPDATE OF display_name, route_visibility ON users
FOR EACH ROW
WHEN (OLD.display_name <> NEW.display_name OR OLD.route_visibility <> NEW.route_visibility)
EXECUTE FUNCTION notify_community_changed();
