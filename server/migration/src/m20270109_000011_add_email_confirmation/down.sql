ALTER TABLE reports DROP COLUMN reported_name, DROP COLUMN notified_at;

CREATE TABLE password_resets (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    code_hash bytea NOT NULL,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);
DROP TABLE mailed_codes;

ALTER TABLE users DROP COLUMN email_status, DROP COLUMN pending_email;
