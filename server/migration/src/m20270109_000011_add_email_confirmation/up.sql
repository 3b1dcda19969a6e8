ALTER TABLE users
    ADD COLUMN email_status text NOT NULL DEFAULT 'unchecked'
        CHECK (email_status IN ('unchecked', 'unconfirmed', 'confirmed')),
    ADD COLUMN pending_email text;

CREATE TABLE mailed_codes (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    purpose text NOT NULL CHECK (purpose IN ('password_reset', 'email_confirmation')),
    code_hash bytea NOT NULL,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, purpose)
);
INSERT INTO mailed_codes
SELECT user_id, 'password_reset', code_hash, attempt_count, expires_at FROM password_resets;
DROP TABLE password_resets;

ALTER TABLE reports ADD COLUMN reported_name text, ADD COLUMN notified_at timestamptz;

-- A name report references the user, so that deleting a walk does not delete it.
INSERT INTO reports (reporter_id, reported_user_id, reason, created_at)
SELECT reporter_id, walks.user_id, reason, reports.created_at
FROM reports
JOIN routes ON routes.id = reports.route_id
JOIN walks ON walks.id = routes.walk_id
WHERE reason = 'offensive_name'
ORDER BY reports.id
ON CONFLICT DO NOTHING;
DELETE FROM reports WHERE reason = 'offensive_name' AND route_id IS NOT NULL;
