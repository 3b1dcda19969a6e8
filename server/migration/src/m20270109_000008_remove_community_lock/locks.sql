DROP FUNCTION lock_community_before_write, lock_community CASCADE;

-- Two concurrent deletions could deadlock on the rows that their users share, such as blocks.
CREATE FUNCTION lock_user_deletion() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_advisory_xact_lock(hashtext('turas_user_deletion'));
    RETURN OLD;
END $$;

CREATE TRIGGER lock_user_deletion BEFORE DELETE ON users
FOR EACH ROW EXECUTE FUNCTION lock_user_deletion();
