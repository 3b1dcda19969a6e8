CREATE TABLE street_imports (
    id integer PRIMARY KEY,
    imported_at timestamptz NOT NULL DEFAULT now()
);

-- Streets and sections are never deleted. References to them stay valid, and a road that one
-- import lacks gets its ids back from the next one that has it.
CREATE TABLE streets (
    id integer PRIMARY KEY,
    created_by_import_id integer NOT NULL,
    predecessor_id integer,
    name text NOT NULL,
    unique_name text NOT NULL
);

CREATE TABLE street_sections (
    id integer PRIMARY KEY,
    street_id integer NOT NULL REFERENCES streets,
    cell bigint NOT NULL,
    midpoint_lat double precision NOT NULL,
    midpoint_lng double precision NOT NULL,
    length_m double precision NOT NULL,
    created_by_import_id integer NOT NULL,
    retired_by_import_id integer,
    predecessor_id integer,
    is_carriageway boolean NOT NULL,
    polyline text NOT NULL
);
CREATE INDEX ON street_sections (cell) WHERE retired_by_import_id IS NULL;

-- Apart from walks, so that an import advances the change feed only where street_names change.
CREATE TABLE street_matches (
    walk_id uuid PRIMARY KEY REFERENCES walks ON DELETE CASCADE,
    import_id integer NOT NULL,
    section_ids integer[] NOT NULL
);

ALTER TABLE walks ADD COLUMN street_names text[] NOT NULL DEFAULT '{}';
