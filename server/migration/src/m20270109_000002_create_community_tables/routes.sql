CREATE TABLE privacy_zones (
    id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    lat double precision NOT NULL,
    lng double precision NOT NULL
);
CREATE INDEX ON privacy_zones (user_id);

-- The public identity of a walk. It outlives unsharing, and so do its reports and moderation.
CREATE TABLE routes (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    walk_id uuid NOT NULL UNIQUE REFERENCES walks ON DELETE CASCADE,
    moderated boolean NOT NULL DEFAULT false
);

-- A row exists only while its route is public. Rows are inserted and deleted, never updated.
CREATE TABLE route_shapes (
    route_id uuid PRIMARY KEY REFERENCES routes ON DELETE CASCADE,
    user_id uuid NOT NULL,
    walked_on date NOT NULL,
    -- west is in [-180, 180]; east exceeds 180 when the route crosses the antimeridian.
    west double precision NOT NULL,
    south double precision NOT NULL,
    east double precision NOT NULL,
    north double precision NOT NULL,
    bounds box NOT NULL GENERATED ALWAYS AS (box(point(west, south), point(east, north))) STORED,
    overview_polylines text[] NOT NULL,
    polylines text[] NOT NULL,
    -- Distinct H3 resolution-10 cells along the route.
    cells bigint[] NOT NULL,
    -- Points along the route, from which its towns are derived.
    sample_lats real[] NOT NULL,
    sample_lngs real[] NOT NULL
);
CREATE INDEX ON route_shapes (user_id);
CREATE INDEX ON route_shapes (walked_on, route_id) INCLUDE (west, south, east, north, user_id);
CREATE INDEX ON route_shapes USING gist (bounds) INCLUDE (walked_on, route_id, user_id);

-- Returns each route whose bounds overlap `area` once, on either side of the antimeridian.
CREATE FUNCTION find_route_shapes(area box) RETURNS SETOF route_shapes LANGUAGE sql STABLE AS $$
    SELECT * FROM route_shapes WHERE bounds && area
    UNION ALL
    SELECT * FROM route_shapes
    WHERE (bounds && (area + point(360, 0)) OR bounds && (area - point(360, 0)))
        AND NOT bounds && area
$$;

CREATE TRIGGER lock_community BEFORE INSERT OR UPDATE OR DELETE ON routes
FOR EACH STATEMENT EXECUTE FUNCTION lock_community_before_write();

CREATE TRIGGER lock_community BEFORE INSERT OR DELETE ON route_shapes
FOR EACH STATEMENT EXECUTE FUNCTION lock_community_before_write();

CREATE TRIGGER notify_community_changed AFTER INSERT OR DELETE ON route_shapes
FOR EACH ROW EXECUTE FUNCTION notify_community_changed();
