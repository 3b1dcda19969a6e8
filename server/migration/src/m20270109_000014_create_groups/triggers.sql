-- Serializes the writers of each group's counts. The order prevents deadlocks.
CREATE FUNCTION lock_section_counts(group_ids uuid[]) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_advisory_xact_lock(hashtext('turas_section_counts'), key)
    FROM (SELECT DISTINCT hashtext(id::text) AS key FROM unnest(group_ids) AS id ORDER BY 1) AS keys;
END $$;

CREATE FUNCTION add_section_counts(changed_walks group_walks[], increment integer) RETURNS void
LANGUAGE plpgsql AS $$
DECLARE
    group_ids uuid[] := ARRAY(SELECT DISTINCT group_id FROM unnest(changed_walks));
BEGIN
    IF group_ids = '{}' THEN
        RETURN;
    END IF;
    -- The dates are read after the lock, so a concurrent change of them is either seen or waits.
    PERFORM lock_section_counts(group_ids);

    INSERT INTO group_section_counts AS counts
    SELECT group_id, section_id, increment * count(*)
    FROM unnest(changed_walks) JOIN groups ON groups.id = group_id, unnest(section_ids) AS section_id
    WHERE walked_on <@ dates AND NOT is_hidden
    GROUP BY group_id, section_id
    ON CONFLICT (group_id, section_id) DO UPDATE
    SET walk_count = counts.walk_count + excluded.walk_count;

    IF increment < 0 THEN
        DELETE FROM group_section_counts WHERE group_id = ANY (group_ids) AND walk_count = 0;
    END IF;
END $$;

-- Adds before it subtracts, so that an update keeps the counts' rows and sends no live event.
CREATE FUNCTION update_section_counts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP <> 'DELETE' THEN
        PERFORM add_section_counts(ARRAY(SELECT ROW(new_rows.*)::group_walks FROM new_rows), 1);
    END IF;
    IF TG_OP <> 'INSERT' THEN
        PERFORM add_section_counts(ARRAY(SELECT ROW(old_rows.*)::group_walks FROM old_rows), -1);
    END IF;
    RETURN NULL;
END $$;

CREATE TRIGGER count_after_insert AFTER INSERT ON group_walks
REFERENCING NEW TABLE AS new_rows
FOR EACH STATEMENT EXECUTE FUNCTION update_section_counts();

CREATE TRIGGER count_after_update AFTER UPDATE ON group_walks
REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows
FOR EACH STATEMENT EXECUTE FUNCTION update_section_counts();

CREATE TRIGGER count_after_delete AFTER DELETE ON group_walks
REFERENCING OLD TABLE AS old_rows
FOR EACH STATEMENT EXECUTE FUNCTION update_section_counts();

-- Counts before it takes the lock, for which members' uploads wait, and then corrects the result
-- for the walks that changed in between.
CREATE FUNCTION recount_sections() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    counted_walks group_walks[];
    -- A ctid identifies one version of a row, and is not reused while the calling statement runs.
    counted_versions tid[];
    new_counts group_section_counts[];
BEGIN
    SELECT array_agg(group_walks), array_agg(ctid) INTO counted_walks, counted_versions
    FROM group_walks WHERE group_id = NEW.id AND walked_on <@ NEW.dates;
    new_counts := ARRAY(
        SELECT ROW(NEW.id, section_id, count(*))::group_section_counts
        FROM (SELECT unnest(section_ids) FROM unnest(counted_walks) WHERE NOT is_hidden) AS sections (section_id)
        GROUP BY section_id
    );

    PERFORM lock_section_counts(ARRAY[NEW.id]);
    DELETE FROM group_section_counts
    WHERE group_id = NEW.id AND section_id NOT IN (SELECT section_id FROM unnest(new_counts));
    MERGE INTO group_section_counts AS stored USING unnest(new_counts) AS counted
    ON stored.group_id = NEW.id AND stored.section_id = counted.section_id
    WHEN MATCHED AND stored.walk_count <> counted.walk_count THEN UPDATE SET walk_count = counted.walk_count
    WHEN NOT MATCHED THEN INSERT VALUES (NEW.id, counted.section_id, counted.walk_count);

    PERFORM add_section_counts(array_agg(group_walks), 1) FROM group_walks
    WHERE group_id = NEW.id AND walked_on <@ NEW.dates AND ctid NOT IN (SELECT unnest(counted_versions));
    PERFORM add_section_counts(array_agg(counted_walks[index]), -1)
    FROM unnest(counted_versions) WITH ORDINALITY AS counted (version, index)
    WHERE NOT EXISTS (SELECT FROM group_walks WHERE ctid = version);
    RETURN NULL;
END $$;

CREATE TRIGGER recount_sections AFTER UPDATE ON groups
FOR EACH ROW WHEN (OLD.dates <> NEW.dates) EXECUTE FUNCTION recount_sections();

-- A trigger, so that it also applies when a user is deleted in a database console.
CREATE FUNCTION handle_member_deletion() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    changed_group_id uuid;
BEGIN
    FOR changed_group_id IN
        SELECT id FROM groups WHERE id IN (SELECT group_id FROM old_rows) ORDER BY id FOR NO KEY UPDATE
    LOOP
        CONTINUE WHEN EXISTS (SELECT FROM group_members WHERE group_id = changed_group_id AND is_organiser);

        UPDATE group_members SET is_organiser = true WHERE id = (
            SELECT id FROM group_members WHERE group_id = changed_group_id ORDER BY join_sequence LIMIT 1
        );
        IF NOT FOUND THEN
            DELETE FROM groups WHERE id = changed_group_id;
        END IF;
    END LOOP;
    RETURN NULL;
END $$;

CREATE TRIGGER handle_member_deletion AFTER DELETE ON group_members
REFERENCING OLD TABLE AS old_rows
FOR EACH STATEMENT EXECUTE FUNCTION handle_member_deletion();

CREATE FUNCTION notify_group_updated() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM notify_live_event('group_changed', NEW.id);
    RETURN NULL;
END $$;

CREATE TRIGGER notify_group_updated AFTER UPDATE ON groups
FOR EACH ROW EXECUTE FUNCTION notify_group_updated();

CREATE FUNCTION notify_group_changed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM notify_live_event('group_changed', coalesce(NEW.group_id, OLD.group_id));
    RETURN NULL;
END $$;

CREATE TRIGGER notify_group_changed AFTER INSERT OR UPDATE OR DELETE ON group_members
FOR EACH ROW EXECUTE FUNCTION notify_group_changed();

CREATE TRIGGER notify_group_changed AFTER INSERT OR DELETE ON manual_completions
FOR EACH ROW EXECUTE FUNCTION notify_group_changed();

CREATE TRIGGER notify_group_changed AFTER INSERT OR UPDATE OR DELETE ON street_claims
FOR EACH ROW EXECUTE FUNCTION notify_group_changed();

CREATE TRIGGER notify_group_changed AFTER INSERT OR DELETE ON street_exclusions
FOR EACH ROW EXECUTE FUNCTION notify_group_changed();

CREATE FUNCTION notify_counts_changed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM notify_live_event('group_changed', group_id) FROM changed_rows GROUP BY group_id;
    RETURN NULL;
END $$;

-- There is none after an update, which would tell members that a section was walked again.
CREATE TRIGGER notify_after_insert AFTER INSERT ON group_section_counts
REFERENCING NEW TABLE AS changed_rows
FOR EACH STATEMENT EXECUTE FUNCTION notify_counts_changed();

CREATE TRIGGER notify_after_delete AFTER DELETE ON group_section_counts
REFERENCING OLD TABLE AS changed_rows
FOR EACH STATEMENT EXECUTE FUNCTION notify_counts_changed();

CREATE FUNCTION notify_membership_changed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM notify_live_event('membership_changed', coalesce(NEW.user_id, OLD.user_id));
    RETURN NULL;
END $$;

CREATE TRIGGER notify_membership_changed AFTER INSERT OR DELETE ON group_members
FOR EACH ROW EXECUTE FUNCTION notify_membership_changed();
