CREATE TABLE groups (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    boundary_polyline text NOT NULL,
    starts_on date NOT NULL,
    ends_on date CHECK (ends_on >= starts_on),
    dates daterange NOT NULL GENERATED ALWAYS AS (daterange(starts_on, ends_on, '[]')) STORED,
    time_zone text NOT NULL,
    can_narrow_dates boolean NOT NULL DEFAULT true,
    join_code text NOT NULL UNIQUE,
    public_page_token uuid UNIQUE,
    show_join_code boolean NOT NULL DEFAULT false
);

CREATE TABLE group_members (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    is_organiser boolean NOT NULL,
    -- Joining is its own consent, so this is also the time of consent.
    joined_at timestamptz NOT NULL,
    join_sequence bigint GENERATED ALWAYS AS IDENTITY,
    UNIQUE (user_id, group_id)
);
CREATE INDEX ON group_members (group_id, join_sequence);

CREATE TABLE group_removals (
    group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    join_code text NOT NULL,
    PRIMARY KEY (group_id, user_id, join_code)
);
CREATE INDEX ON group_removals (user_id);

-- group_ids keeps the id of a deleted group, because only a walk's owner may lock its change feed.
ALTER TABLE walks
    ADD COLUMN group_ids uuid[] NOT NULL DEFAULT '{}',
    ADD COLUMN group_request_times timestamptz[] NOT NULL DEFAULT '{}',
    ADD COLUMN group_withdrawal_id uuid;

-- Independent of the group's area and dates, so that changing those matches no walk again.
CREATE TABLE group_walks (
    walk_id uuid NOT NULL REFERENCES walks ON DELETE CASCADE,
    group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
    walked_on date NOT NULL,
    import_id integer NOT NULL,
    is_hidden boolean NOT NULL,
    section_ids integer[] NOT NULL,
    added_section_ids integer[] NOT NULL,
    PRIMARY KEY (walk_id, group_id)
);
CREATE INDEX ON group_walks (group_id, import_id);

-- Counts the rows of group_walks that are within the group's dates and not hidden.
CREATE TABLE group_section_counts (
    group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
    section_id integer NOT NULL,
    walk_count integer NOT NULL,
    PRIMARY KEY (group_id, section_id)
) WITH (fillfactor = 70);

CREATE TABLE manual_completions (
    group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
    street_id integer NOT NULL,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    completed_on date NOT NULL,
    section_ids integer[] NOT NULL,
    PRIMARY KEY (group_id, street_id, user_id, completed_on)
);
CREATE INDEX ON manual_completions (user_id);

CREATE TABLE street_claims (
    group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
    street_id integer NOT NULL,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (group_id, street_id)
);
CREATE INDEX ON street_claims (user_id);

CREATE TABLE street_exclusions (
    group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
    street_id integer NOT NULL,
    PRIMARY KEY (group_id, street_id)
);

ALTER TABLE reports
    ADD COLUMN group_id uuid REFERENCES groups ON DELETE CASCADE,
    DROP CONSTRAINT reports_check,
    DROP CONSTRAINT reports_reporter_id_route_id_reported_user_id_reason_key,
    ADD CONSTRAINT reports_check CHECK (num_nonnulls(route_id, reported_user_id, group_id) = 1),
    ADD UNIQUE NULLS NOT DISTINCT (reporter_id, route_id, reported_user_id, group_id, reason);
CREATE INDEX ON reports (group_id);
