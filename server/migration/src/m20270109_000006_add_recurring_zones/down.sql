DELETE FROM outbox_jobs WHERE payload ->> 'kind' = 'republish_routes';
DROP FUNCTION handle_route_town_deletion, prune_newly_covered_towns CASCADE;
DROP TABLE zone_backfills, walk_bounds, walk_endpoints;
DROP INDEX privacy_zones_position_idx;
CREATE INDEX ON privacy_zones (user_id);
ALTER TABLE privacy_zones DROP COLUMN is_recurring;
ALTER TABLE route_shapes ADD COLUMN sample_lats real[], ADD COLUMN sample_lngs real[];
DROP INDEX outbox_jobs_kind_idx;
CREATE INDEX ON outbox_jobs (run_at);
