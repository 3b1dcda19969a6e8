DROP FUNCTION reassign_nearby_routes, assign_route_to_towns, update_route_towns CASCADE;

ALTER TABLE towns
    DROP COLUMN bounds,
    ADD COLUMN radius_m integer NOT NULL DEFAULT 1500 CHECK (radius_m BETWEEN 1 AND 20000);

CREATE OR REPLACE VIEW town_coverage AS
SELECT id, name, county, lat, lng,
    (SELECT max(walked_on) FROM route_towns WHERE town_id = towns.id) AS last_walked_on, radius_m
FROM towns;

-- Each row gets the id that it has in towns, which identifies it after any edit by the operator.
CREATE TEMPORARY TABLE base_towns (
    id integer GENERATED ALWAYS AS IDENTITY, name text, county text, lat float8, lng float8
);
CREATE TEMPORARY TABLE town_removals (name text, county text);
CREATE TEMPORARY TABLE town_corrections (
    name text, county text, new_name text, new_county text, lat float8, lng float8, radius_m integer
);
CREATE TEMPORARY TABLE town_additions (
    name text, county text, lat float8, lng float8, radius_m integer
);
