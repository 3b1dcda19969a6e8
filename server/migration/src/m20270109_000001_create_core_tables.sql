CREATE TABLE users (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE,
    password_hash text NOT NULL,
    display_name text NOT NULL,
    route_visibility text NOT NULL DEFAULT 'private'
        CHECK (route_visibility IN ('public_named', 'public_anonymous', 'private')),
    trim_ends boolean NOT NULL DEFAULT true,
    -- Registration requires consent, so this is also the time of consent.
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE password_resets (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    code_hash bytea NOT NULL,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);

-- Orders the change feed. Values are drawn while the user's row is locked, so one user's values
-- ascend in commit order and a cursor cannot pass an uncommitted change.
CREATE SEQUENCE walk_change_sequence;

CREATE TABLE walks (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    local_id uuid NOT NULL,
    time_zone text NOT NULL,
    local_date date NOT NULL,
    started_at timestamptz NOT NULL,
    ended_at timestamptz NOT NULL,
    moving_seconds integer NOT NULL,
    distance_m integer NOT NULL,
    coordinate_count integer NOT NULL DEFAULT 0,
    focus text,
    note text,
    shared boolean NOT NULL DEFAULT false,
    share_request_times timestamptz[] NOT NULL DEFAULT '{}',
    points integer NOT NULL DEFAULT 0,
    qualifying boolean NOT NULL,
    has_daily_bonus boolean NOT NULL DEFAULT false,
    newly_covered_towns text[] NOT NULL DEFAULT '{}',
    updated_at timestamptz NOT NULL,
    change_sequence bigint NOT NULL DEFAULT nextval('walk_change_sequence'),
    UNIQUE (local_id, user_id)
);
CREATE INDEX ON walks (user_id, local_date);
CREATE INDEX ON walks (user_id, change_sequence);

CREATE FUNCTION advance_change_sequence() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.change_sequence := nextval('walk_change_sequence');
    RETURN NEW;
END $$;

CREATE TRIGGER advance_change_sequence BEFORE UPDATE ON walks
    FOR EACH ROW EXECUTE FUNCTION advance_change_sequence();

CREATE TABLE segments (
    walk_id uuid NOT NULL REFERENCES walks ON DELETE CASCADE,
    index integer NOT NULL,
    started_at timestamptz NOT NULL,
    ended_at timestamptz NOT NULL,
    polylines text[] NOT NULL,
    PRIMARY KEY (walk_id, index)
);

CREATE TABLE markers (
    walk_id uuid NOT NULL REFERENCES walks ON DELETE CASCADE,
    index integer NOT NULL,
    id uuid NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    created_at timestamptz NOT NULL,
    text text,
    answered boolean NOT NULL,
    PRIMARY KEY (walk_id, index)
);

CREATE TABLE walk_tombstones (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    local_id uuid NOT NULL,
    -- Null when the deletion arrived before the upload.
    walk_id uuid,
    change_sequence bigint NOT NULL DEFAULT nextval('walk_change_sequence'),
    PRIMARY KEY (user_id, local_id)
);
CREATE INDEX ON walk_tombstones (user_id, change_sequence);

CREATE TABLE outbox_jobs (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid REFERENCES users ON DELETE CASCADE,
    payload jsonb NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    run_at timestamptz NOT NULL,
    dispatched_at timestamptz
);
CREATE INDEX ON outbox_jobs (run_at);
CREATE INDEX ON outbox_jobs (user_id);

CREATE TABLE scheduled_runs (
    scheduled_at timestamptz PRIMARY KEY
);

CREATE TABLE data_exports (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
    status text NOT NULL CHECK (status IN ('pending', 'ready', 'failed')),
    expires_at timestamptz
);

-- A trigger, so that deleting a user in a database console also deletes the stored archive.
-- An upload in progress ends within the job timeout, so a pending export waits longer than that.
CREATE FUNCTION enqueue_export_deletion() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO outbox_jobs (payload, run_at) VALUES (
        jsonb_build_object('kind', 'delete_export', 'export_id', OLD.id),
        CASE OLD.status WHEN 'pending' THEN now() + interval '5 minutes' ELSE 'epoch' END
    );
    RETURN NULL;
END $$;

CREATE TRIGGER enqueue_export_deletion AFTER DELETE ON data_exports
    FOR EACH ROW EXECUTE FUNCTION enqueue_export_deletion();

-- Unlogged: losing the counters in a crash is harmless, and counting needs no disk flush.
CREATE UNLOGGED TABLE rate_limit_counters (
    key_hash bytea PRIMARY KEY,
    request_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);
