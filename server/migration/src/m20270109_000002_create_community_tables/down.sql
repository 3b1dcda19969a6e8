DROP TABLE notification_receipts, notifications, devices, hidden_routes, blocks, reports,
    score_counts, walker_totals, route_towns, towns, coverage_rollups, cell_visits, route_shapes,
    routes, privacy_zones CASCADE;
ALTER TABLE users DROP COLUMN walker_handle CASCADE;
DROP TYPE device_platform, report_reason, leaderboard_period, coverage_change CASCADE;
DROP FUNCTION notify_session_revoked, notify_notification_created, delete_moderated_shape,
    update_score_counts, update_walker_totals, reassign_nearby_routes, assign_route_to_towns,
    calculate_distance_m, update_coverage, get_parent_cell, notify_community_changed,
    notify_live_event, lock_community_before_write, lock_community CASCADE;
