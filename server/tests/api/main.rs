//! Integration tests. Each one has its own database on the PostgreSQL server at `DATABASE_URL`.

mod account_deletion;
mod auth;
mod bad_input;
mod community;
mod config;
mod database_outages;
mod export_archive;
mod exports;
mod http;
mod jobs;
mod logging;
mod migrations;
mod pages;
mod password_changes;
mod password_resets;
mod profile;
mod rate_limits;
mod replicas;
mod shutdown;
mod support;
mod walk_changes;
mod walk_conflicts;
mod walk_deletion;
mod walk_limits;
mod walk_scoring;
mod walk_uploads;
