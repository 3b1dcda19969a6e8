//! SeaORM entities, one module for each table.

pub mod community;
pub mod data_export;
pub mod field_times;
pub mod groups;
pub mod mailed_code;
pub mod marker;
pub mod outbox_job;
pub mod prayer;
pub mod prayer_answer;
pub mod rate_limit_counter;
pub mod scheduled_run;
pub mod segment;
pub mod session;
pub mod streets;
pub mod user;
pub mod user_tombstone;
pub mod walk;
pub mod walk_tombstone;
