-- Discards the public routes and the totals, which derive from the walks.
TRUNCATE route_shapes CASCADE;
DROP TABLE coverage_changes, cell_visits, coverage_rollups, score_counts, walker_totals CASCADE;
DROP TYPE leaderboard_period CASCADE;
DROP FUNCTION queue_coverage_changes, apply_coverage_at_commit, apply_coverage_changes,
    update_coverage_rollups, sum_daily_counts, get_parent_cell, update_walker_totals,
    adjust_walker_totals, update_score_counts, lock_user_deletion CASCADE;

CREATE FUNCTION lock_community() RETURNS void LANGUAGE sql
RETURN pg_advisory_xact_lock(hashtext('turas_community'));

CREATE FUNCTION lock_community_before_write() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM lock_community();
    RETURN OLD;
END $$;

CREATE TRIGGER lock_community BEFORE INSERT OR UPDATE OR DELETE ON routes
FOR EACH STATEMENT EXECUTE FUNCTION lock_community_before_write();

CREATE TRIGGER lock_community BEFORE INSERT OR DELETE ON route_shapes
FOR EACH STATEMENT EXECUTE FUNCTION lock_community_before_write();

CREATE TRIGGER lock_community BEFORE DELETE ON users
FOR EACH ROW EXECUTE FUNCTION lock_community_before_write();
