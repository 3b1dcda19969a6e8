DROP FUNCTION notify_community_changed CASCADE;

-- Sends one event for each of the trigger's arguments.
CREATE FUNCTION notify_changes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM notify_live_event(event_type) FROM unnest(TG_ARGV) AS event_type;
    RETURN NULL;
END $$;

CREATE TRIGGER notify_changes AFTER INSERT OR DELETE ON route_shapes
FOR EACH ROW EXECUTE FUNCTION notify_changes('map_changed');

CREATE TRIGGER notify_changes AFTER INSERT OR UPDATE OR DELETE ON walker_totals
FOR EACH ROW EXECUTE FUNCTION notify_changes('leaderboard_changed');

CREATE TRIGGER notify_changes AFTER UPDATE ON users
FOR EACH ROW
WHEN (
    'public_named' IN (OLD.route_visibility, NEW.route_visibility)
    AND (OLD.display_name, OLD.route_visibility, OLD.awaiting_resync)
        <> (NEW.display_name, NEW.route_visibility, NEW.awaiting_resync)
)
EXECUTE FUNCTION notify_changes('map_changed', 'leaderboard_changed');

CREATE TRIGGER notify_changes AFTER INSERT OR UPDATE OR DELETE ON towns
FOR EACH STATEMENT EXECUTE FUNCTION notify_changes('towns_changed');

-- A town's state changes only with its first or last route.
CREATE FUNCTION notify_town_coverage_changed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM notify_live_event('towns_changed')
    FROM (SELECT DISTINCT town_id FROM changed_rows) AS changed
    WHERE (
        SELECT walked_on FROM route_towns
        WHERE town_id = changed.town_id AND route_id NOT IN (SELECT route_id FROM changed_rows)
        ORDER BY walked_on DESC
        LIMIT 1
    ) IS NULL;
    RETURN NULL;
END $$;

CREATE TRIGGER notify_after_insert AFTER INSERT ON route_towns
REFERENCING NEW TABLE AS changed_rows
FOR EACH STATEMENT EXECUTE FUNCTION notify_town_coverage_changed();

CREATE TRIGGER notify_after_delete AFTER DELETE ON route_towns
REFERENCING OLD TABLE AS changed_rows
FOR EACH STATEMENT EXECUTE FUNCTION notify_town_coverage_changed();

-- For any table that has a user_id column and that the user's phones synchronize.
CREATE FUNCTION notify_account_changed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM notify_live_event('account_changed', coalesce(NEW.user_id, OLD.user_id));
    RETURN NULL;
END $$;

CREATE TRIGGER notify_account_changed AFTER INSERT OR UPDATE OR DELETE ON walks
FOR EACH ROW EXECUTE FUNCTION notify_account_changed();

CREATE FUNCTION notify_profile_changed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM notify_live_event('account_changed', NEW.id);
    RETURN NULL;
END $$;

CREATE TRIGGER notify_profile_changed AFTER UPDATE ON users
FOR EACH ROW WHEN (OLD IS DISTINCT FROM NEW) EXECUTE FUNCTION notify_profile_changed();
