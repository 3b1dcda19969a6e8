-- One array for each polyline. json takes about half the space of jsonb for small integers.
ALTER TABLE segments ADD COLUMN time_offsets_s json;

ALTER TABLE walks
    ADD COLUMN source text NOT NULL DEFAULT 'recorded'
        CHECK (source IN ('recorded', 'imported', 'manual')),
    ADD COLUMN field_updated_at jsonb NOT NULL DEFAULT '{}',
    ADD COLUMN withdrawal_id uuid;

ALTER TABLE users
    ADD COLUMN sync_generation uuid,
    ADD COLUMN awaiting_resync boolean NOT NULL DEFAULT false;

UPDATE walks SET withdrawal_id = gen_random_uuid() WHERE NOT shared AND share_request_times <> '{}';

CREATE OR REPLACE VIEW named_walkers AS
SELECT id AS user_id, walker_handle, display_name
FROM users
WHERE route_visibility = 'public_named' AND NOT awaiting_resync;

-- Distinguishes a deleted account from one that a restored backup lacks.
CREATE TABLE user_tombstones (user_id_hash bytea PRIMARY KEY);

-- Triggers write the tombstones, so that a deletion in a database console reaches the phones too.
CREATE FUNCTION insert_user_tombstone() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO user_tombstones VALUES (sha256(uuid_send(OLD.id)));
    RETURN NULL;
END $$;

CREATE TRIGGER insert_user_tombstone AFTER DELETE ON users
FOR EACH ROW EXECUTE FUNCTION insert_user_tombstone();

-- The join skips the walks that are deleted together with their user.
CREATE FUNCTION insert_walk_tombstones() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO walk_tombstones (user_id, local_id, walk_id)
    SELECT user_id, local_id, deleted_walks.id
    FROM deleted_walks JOIN users ON users.id = user_id
    ORDER BY user_id
    FOR NO KEY UPDATE OF users;
    RETURN NULL;
END $$;

CREATE TRIGGER insert_walk_tombstones AFTER DELETE ON walks
REFERENCING OLD TABLE AS deleted_walks
FOR EACH STATEMENT EXECUTE FUNCTION insert_walk_tombstones();

-- Counts recorded walks only.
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
            WHERE user_id = changed_user_id AND source = 'recorded'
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
