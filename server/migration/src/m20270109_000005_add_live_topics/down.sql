DROP FUNCTION notify_changes, notify_town_coverage_changed, notify_account_changed,
    notify_profile_changed CASCADE;

CREATE FUNCTION notify_community_changed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM notify_live_event('community_changed');
    RETURN NULL;
END $$;

CREATE TRIGGER notify_community_changed AFTER INSERT OR DELETE ON route_shapes
FOR EACH ROW EXECUTE FUNCTION notify_community_changed();

CREATE TRIGGER notify_name_changed AFTER UPDATE OF display_name, route_visibility ON users
FOR EACH ROW EXECUTE FUNCTION notify_community_changed();
