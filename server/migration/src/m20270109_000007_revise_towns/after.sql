-- The operator's own additions, edits and deletions take precedence over the CSV files.
CREATE TEMPORARY TABLE operator_towns AS
SELECT id, name, county, lat, lng FROM towns EXCEPT TABLE base_towns;

CREATE TEMPORARY TABLE deleted_towns AS
SELECT * FROM base_towns WHERE id NOT IN (SELECT id FROM towns);

-- Of two rows for one village, the operator may have deleted the other.
DELETE FROM towns
WHERE (name, county) IN (TABLE town_removals)
    AND id NOT IN (SELECT id FROM operator_towns)
    AND NOT EXISTS (
        SELECT FROM deleted_towns AS deleted
        WHERE calculate_distance_m(deleted.lat, deleted.lng, towns.lat, towns.lng) < 1500
    );

-- The operator may have added the right spelling beside the wrong one.
DELETE FROM towns USING town_corrections AS correction
WHERE (towns.name, towns.county) = (correction.name, correction.county)
    AND towns.id NOT IN (SELECT id FROM operator_towns)
    AND (new_name, new_county) IN (SELECT name, county FROM operator_towns);

UPDATE towns SET lat = correction.lat, lng = correction.lng
FROM base_towns AS base JOIN town_corrections AS correction USING (name, county)
WHERE (towns.id, towns.lat, towns.lng) = (base.id, base.lat, base.lng);

UPDATE towns SET name = new_name, county = new_county
FROM town_corrections AS correction
WHERE (towns.name, towns.county) = (correction.name, correction.county)
    AND (new_name, new_county) NOT IN (SELECT name, county FROM operator_towns);

UPDATE towns SET radius_m = correction.radius_m
FROM base_towns AS base JOIN town_corrections AS correction USING (name, county)
WHERE towns.id = base.id;

UPDATE towns SET radius_m = listed.radius_m
FROM (
    SELECT name, county, radius_m FROM town_additions
    UNION ALL
    SELECT new_name, new_county, radius_m FROM town_corrections
) AS listed
WHERE (towns.name, towns.county) = (listed.name, listed.county);

-- The operator may have added the same town under another name or county.
INSERT INTO towns (name, county, lat, lng, radius_m)
SELECT * FROM town_additions AS addition
WHERE NOT EXISTS (
    SELECT FROM operator_towns AS own
    WHERE calculate_distance_m(own.lat, own.lng, addition.lat, addition.lng) < 500
)
ON CONFLICT DO NOTHING;

UPDATE walks SET newly_covered_towns = ARRAY(
    SELECT towns.name
    FROM towns LEFT JOIN base_towns AS base USING (id)
    WHERE ARRAY[towns.name, base.name] && newly_covered_towns
    GROUP BY towns.name
    ORDER BY min(towns.county), towns.name
)
WHERE newly_covered_towns <> '{}';

DROP TABLE base_towns, town_removals, town_corrections, town_additions, operator_towns,
    deleted_towns;
DROP FUNCTION calculate_distance_m;

-- The second job finds the routes whose uploads had read the towns before the edit committed.
CREATE FUNCTION enqueue_town_assignment() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO outbox_jobs (payload, run_at)
    SELECT '{"kind": "reassign_towns"}', unnest(ARRAY['epoch', clock_timestamp() + interval '30 seconds']);
    RETURN NULL;
END $$;

CREATE TRIGGER enqueue_town_assignment
AFTER INSERT OR UPDATE OF lat, lng, radius_m OR DELETE ON towns
FOR EACH STATEMENT EXECUTE FUNCTION enqueue_town_assignment();
