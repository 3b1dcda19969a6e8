CREATE OR REPLACE FUNCTION update_walker_totals() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    changed_user_id uuid;
BEGIN
    FOR changed_user_id IN SELECT DISTINCT user_id FROM changed_walks ORDER BY user_id LOOP
        PERFORM FROM users WHERE id = changed_user_id FOR NO KEY UPDATE;

        WITH expected AS (
            SELECT user_id, period, get_period_start(period, local_date) AS period_start,
                sum(points), sum(distance_m), count(*)
            FROM walks, unnest('{week,month,all}'::leaderboard_period[]) AS period
            WHERE user_id = changed_user_id
            GROUP BY 1, 2, 3
        ), deleted AS (
            DELETE FROM walker_totals
            WHERE user_id = changed_user_id
                AND (period, period_start) NOT IN (SELECT period, period_start FROM expected)
        )
        INSERT INTO walker_totals
        TABLE expected
        EXCEPT
        SELECT user_id, period, period_start, points, distance_m, walks
        FROM walker_totals WHERE user_id = changed_user_id
        ON CONFLICT (user_id, period, period_start) DO UPDATE
        SET points = excluded.points, distance_m = excluded.distance_m, walks = excluded.walks;
    END LOOP;
    RETURN NULL;
END $$;

CREATE OR REPLACE VIEW named_walkers AS
SELECT id AS user_id, walker_handle, display_name
FROM users
WHERE route_visibility = 'public_named';

DROP FUNCTION insert_walk_tombstones, insert_user_tombstone CASCADE;
DROP TABLE user_tombstones;
ALTER TABLE users DROP COLUMN sync_generation, DROP COLUMN awaiting_resync;
ALTER TABLE walks DROP COLUMN source, DROP COLUMN field_updated_at, DROP COLUMN withdrawal_id;
ALTER TABLE segments DROP COLUMN time_offsets_s;
