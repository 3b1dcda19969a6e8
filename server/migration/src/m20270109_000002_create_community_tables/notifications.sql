CREATE TYPE device_platform AS ENUM ('ios', 'android');

CREATE TABLE devices (
    id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    token text NOT NULL,
    platform device_platform NOT NULL,
    community_enabled boolean NOT NULL,
    -- The last change of community_enabled. Earlier notifications are not delivered.
    changed_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (user_id, token)
);

CREATE TABLE notifications (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- Null addresses every user.
    user_id uuid REFERENCES users ON DELETE CASCADE,
    deduplication_key text NOT NULL,
    payload jsonb NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    expires_at timestamptz NOT NULL,
    UNIQUE NULLS NOT DISTINCT (user_id, deduplication_key)
);

CREATE TABLE notification_receipts (
    device_id bigint NOT NULL REFERENCES devices ON DELETE CASCADE,
    notification_id uuid NOT NULL REFERENCES notifications ON DELETE CASCADE,
    PRIMARY KEY (device_id, notification_id)
);
CREATE INDEX ON notification_receipts (notification_id);

CREATE VIEW pending_notifications AS
SELECT notifications.id, devices.id AS device_id, devices.user_id, token AS device_token,
    payload, expires_at
FROM devices
JOIN notifications ON notifications.user_id = devices.user_id OR notifications.user_id IS NULL
WHERE community_enabled
    AND created_at >= changed_at
    AND NOT EXISTS (
        SELECT FROM notification_receipts
        WHERE device_id = devices.id AND notification_id = notifications.id
    );

CREATE FUNCTION notify_notification_created() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM notify_live_event('notification_created');
    RETURN NULL;
END $$;

CREATE TRIGGER notify_notification_created AFTER INSERT ON notifications
FOR EACH ROW EXECUTE FUNCTION notify_notification_created();

CREATE FUNCTION notify_session_revoked() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM notify_live_event('session_revoked', OLD.id);
    RETURN NULL;
END $$;

CREATE TRIGGER notify_session_revoked AFTER DELETE ON sessions
FOR EACH ROW EXECUTE FUNCTION notify_session_revoked();
