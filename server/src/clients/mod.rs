//! Connections to PostgreSQL, the mail server and object storage.

pub mod database;
pub mod live_updates;
pub mod mailer;
pub mod storage;
