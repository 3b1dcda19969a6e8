//! Integration tests. Each one has its own database on the PostgreSQL server at `DATABASE_URL`.

mod account_deletion;
mod auth;
mod bad_input;
mod community;
mod config;
mod exports;
mod faults;
mod http;
mod jobs;
mod pages;
mod passwords;
mod profile;
mod rate_limits;
mod support;
mod walk_changes;
mod walk_conflicts;
mod walk_deletion;
mod walk_scoring;
mod walk_uploads;
