-- A row without text is a tombstone.
CREATE TABLE prayers (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    text text,
    sort_key double precision NOT NULL,
    answer jsonb,
    created_at timestamptz NOT NULL,
    field_updated_at jsonb NOT NULL,
    change_sequence bigint NOT NULL DEFAULT nextval('walk_change_sequence'),
    PRIMARY KEY (user_id, id)
);
CREATE INDEX ON prayers (user_id, change_sequence);

CREATE TRIGGER advance_change_sequence BEFORE UPDATE ON prayers
FOR EACH ROW EXECUTE FUNCTION advance_change_sequence();

CREATE TRIGGER notify_account_changed AFTER INSERT OR UPDATE ON prayers
FOR EACH ROW EXECUTE FUNCTION notify_account_changed();

ALTER TABLE markers ADD COLUMN answer jsonb;
