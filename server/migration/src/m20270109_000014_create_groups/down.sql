DELETE FROM reports WHERE group_id IS NOT NULL;
ALTER TABLE reports DROP COLUMN group_id;
ALTER TABLE reports
    ADD CHECK (num_nonnulls(route_id, reported_user_id) = 1),
    ADD UNIQUE NULLS NOT DISTINCT (reporter_id, route_id, reported_user_id, reason);

ALTER TABLE walks
    DROP COLUMN group_ids, DROP COLUMN group_request_times, DROP COLUMN group_withdrawal_id;

DROP FUNCTION lock_section_counts, add_section_counts, update_section_counts, recount_sections,
    handle_member_deletion, notify_group_updated, notify_group_changed, notify_counts_changed,
    notify_membership_changed CASCADE;
DROP TABLE street_exclusions, street_claims, manual_completions, group_section_counts, group_walks,
    group_removals, group_members, groups;
