DELETE FROM outbox_jobs WHERE payload ->> 'kind' = 'reassign_towns';
CREATE TEMPORARY TABLE saved_towns AS SELECT name, county, lat, lng FROM towns ORDER BY id;
DROP TABLE route_towns, towns CASCADE;
DROP FUNCTION enqueue_town_assignment;
