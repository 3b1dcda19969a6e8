CREATE TYPE report_reason AS ENUM ('offensive_name', 'reveals_home', 'not_a_walk', 'other');

CREATE TABLE reports (
    id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
    reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    route_id uuid REFERENCES routes ON DELETE CASCADE,
    reported_user_id uuid REFERENCES users ON DELETE CASCADE,
    reason report_reason NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    CHECK (num_nonnulls(route_id, reported_user_id) = 1),
    UNIQUE NULLS NOT DISTINCT (reporter_id, route_id, reported_user_id, reason)
);
CREATE INDEX ON reports (route_id);
CREATE INDEX ON reports (reported_user_id);

CREATE TABLE blocks (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    blocked_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (user_id, blocked_user_id)
);
CREATE INDEX ON blocks (blocked_user_id);

-- A block applies only while its target is named: otherwise it would identify anonymous routes.
CREATE VIEW active_blocks AS
SELECT blocks.user_id, blocked_user_id, walker_handle, display_name
FROM blocks
JOIN named_walkers ON named_walkers.user_id = blocked_user_id;

CREATE TABLE hidden_routes (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    route_id uuid NOT NULL REFERENCES routes ON DELETE CASCADE,
    PRIMARY KEY (user_id, route_id)
);
CREATE INDEX ON hidden_routes (route_id);

CREATE FUNCTION delete_moderated_shape() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM route_shapes WHERE route_id = NEW.id;
    RETURN NULL;
END $$;

CREATE TRIGGER delete_moderated_shape AFTER UPDATE OF moderated ON routes
FOR EACH ROW WHEN (NEW.moderated) EXECUTE FUNCTION delete_moderated_shape();
