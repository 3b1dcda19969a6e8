CREATE TYPE leaderboard_period AS ENUM ('week', 'month', 'all');

CREATE FUNCTION get_period_start(period leaderboard_period, local_date date) RETURNS date
LANGUAGE sql IMMUTABLE
RETURN CASE period
    WHEN 'week' THEN date_trunc('week', local_date::timestamp)::date
    WHEN 'month' THEN date_trunc('month', local_date::timestamp)::date
    ELSE date '1970-01-01'
END;

CREATE TABLE walker_totals (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    period leaderboard_period NOT NULL,
    period_start date NOT NULL,
    points integer NOT NULL,
    distance_m bigint NOT NULL,
    walks integer NOT NULL,
    -- Orders equal points without revealing exact distances or linking anonymous rows.
    tiebreaker double precision NOT NULL DEFAULT random(),
    PRIMARY KEY (user_id, period, period_start)
);
CREATE INDEX ON walker_totals (period, period_start, points DESC, tiebreaker);

-- A histogram of walker_totals, so that ranks and community totals read one row for each
-- distinct score instead of one for each walker.
CREATE TABLE score_counts (
    period leaderboard_period NOT NULL,
    period_start date NOT NULL,
    points integer NOT NULL,
    walker_count integer NOT NULL,
    -- Sums whole kilometers: changes in a sum of meters would reveal exact lengths.
    distance_km bigint NOT NULL,
    PRIMARY KEY (period, period_start, points)
) WITH (fillfactor = 70);

CREATE VIEW leaderboard_rows AS
SELECT totals.user_id, display_name, walker_handle, period, period_start,
    points, distance_m, walks, tiebreaker,
    (
        SELECT 1 + coalesce(sum(walker_count), 0)::integer FROM score_counts
        WHERE period = totals.period AND period_start = totals.period_start AND points > totals.points
    ) AS rank
FROM walker_totals AS totals
LEFT JOIN named_walkers USING (user_id);

CREATE FUNCTION update_walker_totals() RETURNS trigger LANGUAGE plpgsql AS $$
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

CREATE TRIGGER update_totals_after_insert AFTER INSERT ON walks
REFERENCING NEW TABLE AS changed_walks
FOR EACH STATEMENT EXECUTE FUNCTION update_walker_totals();

CREATE TRIGGER update_totals_after_update AFTER UPDATE ON walks
REFERENCING NEW TABLE AS changed_walks
FOR EACH STATEMENT EXECUTE FUNCTION update_walker_totals();

CREATE TRIGGER update_totals_after_delete AFTER DELETE ON walks
REFERENCING OLD TABLE AS changed_walks
FOR EACH STATEMENT EXECUTE FUNCTION update_walker_totals();

-- Adds (`sign` = 1) or removes (`sign` = -1) one walker's totals.
CREATE FUNCTION adjust_score_count(totals walker_totals, sign integer) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
    MERGE INTO score_counts USING (SELECT totals.distance_m / 1000 AS whole_km) AS walker
    ON period = totals.period AND period_start = totals.period_start AND points = totals.points
    WHEN MATCHED AND walker_count + sign = 0 THEN DELETE
    WHEN MATCHED THEN UPDATE
        SET walker_count = walker_count + sign, distance_km = distance_km + sign * whole_km
    WHEN NOT MATCHED THEN INSERT VALUES (totals.period, totals.period_start, totals.points, 1, whole_km);
END $$;

CREATE FUNCTION update_score_counts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM lock_community();
    IF TG_OP <> 'INSERT' THEN
        PERFORM adjust_score_count(OLD, -1);
    END IF;
    IF TG_OP <> 'DELETE' THEN
        PERFORM adjust_score_count(NEW, 1);
    END IF;
    PERFORM notify_live_event('community_changed');
    RETURN NULL;
END $$;

-- Deferred to commit, so that an upload holds the community lock as briefly as possible.
CREATE CONSTRAINT TRIGGER update_score_counts AFTER INSERT OR UPDATE OR DELETE ON walker_totals
DEFERRABLE INITIALLY DEFERRED
FOR EACH ROW EXECUTE FUNCTION update_score_counts();
