//! Transactions and queries, called by routes and jobs.

pub mod accounts;
pub mod community;
pub mod emails;
pub mod exports;
pub mod groups;
pub mod mailed_codes;
pub mod outbox;
pub mod password_resets;
pub mod passwords;
pub mod prayers;
pub mod profiles;
pub mod rate_limits;
pub mod restore;
pub mod scoring;
pub mod sessions;
pub mod sign_in_limits;
pub mod streets;
pub mod users;
pub mod walk_adjustment;
pub mod walk_changes;
pub mod walk_deletion;
mod walk_effects;
pub mod walk_uploads;
pub mod walks;
