//! Connections to PostgreSQL, the mail server and object storage.

pub mod database;
pub mod live_updates;
pub mod mailer;
pub mod storage;

/// The context of an error that a retry would only repeat.
#[derive(Debug, thiserror::Error)]
#[error("the request was refused")]
pub struct PermanentFailure;
