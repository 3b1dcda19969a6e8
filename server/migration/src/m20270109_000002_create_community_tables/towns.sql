CREATE TABLE towns (
    id integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
    name text NOT NULL,
    county text NOT NULL,
    lat double precision NOT NULL CHECK (lat BETWEEN -85 AND 85),
    lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
    -- Contains every point within 1,500 m (0.0135 degrees of latitude) of the town.
    bounds box NOT NULL GENERATED ALWAYS AS (box(
        point(lng - 0.014 / cosd(lat), lat - 0.014),
        point(lng + 0.014 / cosd(lat), lat + 0.014)
    )) STORED,
    UNIQUE (county, name)
);

CREATE TABLE route_towns (
    route_id uuid NOT NULL REFERENCES route_shapes ON DELETE CASCADE,
    town_id integer NOT NULL REFERENCES towns ON DELETE CASCADE,
    walked_on date NOT NULL,
    PRIMARY KEY (route_id, town_id)
);
CREATE INDEX ON route_towns (town_id, walked_on);

CREATE VIEW town_coverage AS
SELECT id, name, county, lat, lng,
    (SELECT max(walked_on) FROM route_towns WHERE town_id = towns.id) AS last_walked_on
FROM towns;

CREATE FUNCTION calculate_distance_m(lat_a float8, lng_a float8, lat_b float8, lng_b float8)
RETURNS float8 LANGUAGE sql IMMUTABLE
RETURN 2 * 6378137 * asin(least(1, sqrt(
    sind((lat_b - lat_a) / 2) ^ 2 + cosd(lat_a) * cosd(lat_b) * sind((lng_b - lng_a) / 2) ^ 2
)));

-- Each sample point of `shape` covers its nearest town, if that town is within 1,500 m.
CREATE FUNCTION update_route_towns(shape route_shapes) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM route_towns WHERE route_id = shape.route_id;

    WITH nearby_towns AS MATERIALIZED (
        SELECT id, lat, lng FROM towns
        WHERE bounds && ANY (ARRAY(
            SELECT shape.bounds + point(shift, 0) FROM unnest(ARRAY[-360, 0, 360]) AS shift
        ))
    ), nearest_towns AS (
        SELECT DISTINCT ON (sample.index) town.id,
            calculate_distance_m(sample.lat, sample.lng, town.lat, town.lng) AS distance_m
        FROM nearby_towns AS town,
            unnest(shape.sample_lats, shape.sample_lngs) WITH ORDINALITY AS sample (lat, lng, index)
        ORDER BY sample.index, distance_m, town.id
    )
    INSERT INTO route_towns
    SELECT DISTINCT shape.route_id, id, shape.walked_on FROM nearest_towns WHERE distance_m <= 1500;
END $$;

CREATE FUNCTION assign_route_to_towns() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM update_route_towns(NEW);
    RETURN NULL;
END $$;

CREATE TRIGGER assign_route_to_towns AFTER INSERT ON route_shapes
FOR EACH ROW EXECUTE FUNCTION assign_route_to_towns();

-- Adding, moving or deleting a town changes which town is nearest to the routes around it.
CREATE FUNCTION reassign_nearby_routes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM update_route_towns(shape) FROM find_route_shapes(OLD.bounds) AS shape;
    PERFORM update_route_towns(shape) FROM find_route_shapes(NEW.bounds) AS shape;
    PERFORM notify_live_event('community_changed');
    RETURN NULL;
END $$;

CREATE TRIGGER lock_community BEFORE INSERT OR UPDATE OR DELETE ON towns
FOR EACH STATEMENT EXECUTE FUNCTION lock_community_before_write();

CREATE TRIGGER reassign_nearby_routes AFTER INSERT OR UPDATE OR DELETE ON towns
FOR EACH ROW EXECUTE FUNCTION reassign_nearby_routes();
